import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import OutlinedInput from '@components/molecules/OutlinedInput';
import SectionCard from '@components/molecules/SectionCard';
import AttachedPhotoGrid from '@components/organisms/AttachedPhotoGrid';
import { useWorkspace } from '@context/SessionContext';
import { useAutosavedText } from '@hooks/useAutosavedText';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { useRecord } from '@hooks/useRecords';
import { saveTimeEntryNote } from '@repositories/clockActions';

export default function TimeEntryNoteCard({ timeEntry }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const inputProps = useAutosavedText(timeEntry.note, (note) => saveTimeEntryNote(workspace, timeEntry, note));
  const workOrder = useRecord('workOrders', timeEntry.workOrderId);
  const photoTarget = { ownerType: 'timeEntry', ownerId: timeEntry.id, label: workOrder?.title };
  const photos = useOwnerPhotos(photoTarget);
  return (
    <SectionCard>
      <OutlinedInput multiline label={t('fields.note')} maxLength={MAX_TEXT_LENGTH} {...inputProps} />
      <AttachedPhotoGrid photos={photos} target={photoTarget} columnCount={4} />
    </SectionCard>
  );
}
