import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useServices } from '@context/ServicesContext';
import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';

/** Offers the phone's Settings after location permission was denied. */
export default function LocationPermissionNotice() {
  const { t } = useTranslation('clock');
  const { location, openSettings } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const openTimeEntry = useOpenTimeEntry();

  // The permission changes at a clock action's prompt, or in Settings.
  useForegroundEffect(() => location.isPermissionDenied().then(setIsDenied));
  useEffect(() => {
    location.isPermissionDenied().then(setIsDenied);
  }, [location, openTimeEntry]);

  return (
    isDenied && (
      <NoticeBanner isInset icon="map-marker-off-outline" message={t('location.denied')} onPress={openSettings} />
    )
  );
}
