import { PHOTO_PHASES } from '@truckside/domain/media';
import { useTranslation } from 'react-i18next';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import PhotoSection from '@components/organisms/PhotoSection';
import ScrollContent from '@components/organisms/ScrollContent';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useWorkOrderTimeEntries } from '@hooks/useWorkOrderTimeEntries';
import { joinDetails } from '@utils/text';

export default function PhotosTab({ workOrder }) {
  const { t } = useTranslation('media');
  const { formatInstantDate } = useFormatter();
  const membersById = useRecordsById('members');
  const { timeEntries, olderRecords } = useWorkOrderTimeEntries(workOrder);

  return (
    <ScrollContent refreshControl={useRefreshControl()}>
      {workOrder.requestId && (
        <PhotoSection title={t('requests:photos')} target={{ ownerType: 'request', ownerId: workOrder.requestId }} />
      )}
      {PHOTO_PHASES.map((phase) => (
        <PhotoSection
          key={phase}
          title={t(`${phase}.title`)}
          addLabel={t(`${phase}.add`)}
          target={{ ownerType: 'workOrder', ownerId: workOrder.id, phase, label: workOrder.title }}
        />
      ))}
      {timeEntries.map(({ id, memberId, clockIn }) => (
        <PhotoSection
          key={id}
          title={joinDetails(membersById.get(memberId)?.name, formatInstantDate(clockIn))}
          target={{ ownerType: 'timeEntry', ownerId: id }}
        />
      ))}
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
    </ScrollContent>
  );
}
