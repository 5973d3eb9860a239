import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useExternalLinks } from '@hooks/useExternalLinks';
import { joinDetails } from '@utils/text';

const EVENT_ICONS = {
  clock_in: 'play-circle-outline',
  start_break: 'coffee-outline',
  end_break: 'coffee-off-outline',
  clock_out: 'stop-circle-outline',
};

/** `events` are `{ type, occurredAt, location }`. Events that span several dates always show them. */
export default function ClockEventsCard({ title, events, showsDates }) {
  const { t } = useTranslation('clock');
  const { formatDateTime, formatInstantDate, formatTime } = useFormatter();
  const { openMapPin } = useExternalLinks();
  const dateCount = new Set(events.map((event) => formatInstantDate(event.occurredAt))).size;
  const formatInstant = showsDates || dateCount > 1 ? formatDateTime : formatTime;

  function describeLocation(location) {
    if (!location) return t('location.missing');
    const accuracyText = location.accuracy > 0 && t('location.accuracy', { meters: Math.round(location.accuracy) });
    return joinDetails(`${location.lat.toFixed(4)}, ${location.lng.toFixed(4)}`, accuracyText);
  }

  return (
    <SectionCard title={title}>
      {events.map(({ type, occurredAt, location }, index) => (
        <DetailRow
          key={index}
          icon={EVENT_ICONS[type]}
          label={t(`events.${type}`)}
          value={formatInstant(occurredAt)}
          description={describeLocation(location)}
          action={
            location && {
              icon: 'map-marker-radius-outline',
              label: t('location.openMap'),
              onPress: () => openMapPin(location),
            }
          }
        />
      ))}
    </SectionCard>
  );
}
