import { useServices } from '@context/ServicesContext';

/**
 * Returns `composeText(phone, text)`, which opens the SMS composer, or the share sheet on a device without one. It
 * resolves with "sent" or "cancelled" from the iOS composer, and with "unknown" otherwise.
 */
export function useTextComposer() {
  const { shareText, sms } = useServices();
  return async function composeText(phone, text) {
    if (await sms.isAvailable()) return (await sms.openComposer(phone ? [phone] : [], text)).result;
    await shareText(text);
    return 'unknown';
  };
}
