import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatterContext } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { createFormatter } from '@i18n/formatter';

/** Makes `useFormatter` follow the time zone, currency and country of `company`. */
export default function FormatterProvider({ company: { country, timeZone, currency }, children }) {
  const { language } = useTranslation().i18n;
  const { uses24HourClock } = useServices().regionSettings;
  const formatter = useMemo(
    () => createFormatter({ language, country, timeZone, currency, uses24HourClock }),
    [language, country, timeZone, currency, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
