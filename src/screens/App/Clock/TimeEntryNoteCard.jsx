import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import OutlinedInput from '@components/molecules/OutlinedInput';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useAutosavedText } from '@hooks/useAutosavedText';
import { saveTimeEntryNote } from '@repositories/clockActions';

export default function TimeEntryNoteCard({ timeEntry }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const inputProps = useAutosavedText(timeEntry.note, (note) => saveTimeEntryNote(workspace, timeEntry, note));
  return (
    <SectionCard>
      <OutlinedInput multiline label={t('fields.note')} maxLength={MAX_TEXT_LENGTH} {...inputProps} />
    </SectionCard>
  );
}
