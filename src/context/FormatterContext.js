import { createContext, use } from 'react';

export const FormatterContext = createContext(null);

/** @returns {ReturnType<typeof import('@i18n/formatter').createFormatter>} */
export function useFormatter() {
  return use(FormatterContext);
}
