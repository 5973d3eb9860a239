import { useServices } from '@context/ServicesContext';

/** Returns `composeText(phone, text)`, which opens the SMS composer, or the share sheet on a device without one. */
export function useTextComposer() {
  const { shareText, sms } = useServices();
  return async function composeText(phone, text) {
    if (await sms.isAvailable()) await sms.openComposer(phone ? [phone] : [], text);
    else await shareText(text);
  };
}
