import { useServices } from '@context/ServicesContext';
import { getDirectionsUrl, getMapPinUrl } from '@services/device/mapLinks';
import { showErrorToast } from '@utils/toasts';

/** Returns functions that open the phone's browser, dialer, mail and maps apps. */
export function useExternalLinks() {
  const { openUrl } = useServices();
  const openLink = (url) => openUrl(url).catch(() => showErrorToast({ code: 'no_app_for_link' }));

  return {
    openLink,
    callPhone: (e164Number) => openLink(`tel:${e164Number}`),
    composeEmail: (email) => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
    openDirections: (address) => openLink(getDirectionsUrl(address)),
    openMapPin: (location) => openLink(getMapPinUrl(location)),
  };
}
