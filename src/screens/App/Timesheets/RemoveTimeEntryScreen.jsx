import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { removeTimeEntry } from '@repositories/timeEntries';
import TimeEntrySummaryCard from '@screens/App/Clock/TimeEntrySummaryCard';
import { createRequiredTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const schema = object({ reason: createRequiredTextSchema(MAX_TEXT_LENGTH) });

export default function RemoveTimeEntryScreen({ navigation, route }) {
  const { t } = useTranslation('timesheets');
  const workspace = useWorkspace();
  const timeEntry = useInitialRecord('timeEntries', route.params.timeEntryId);

  async function removeEntry(fields) {
    await removeTimeEntry(workspace, timeEntry.id, fields);
    showSuccessToast(t('remove.done'));
    // The screen below shows the removed entry.
    navigation.pop(2);
  }

  return (
    <FormScreen
      needsConnection
      title={t('remove.title')}
      initialValues={{ reason: '' }}
      schema={schema}
      submitLabel={t('remove.title')}
      submitVariant="danger"
      onSubmit={removeEntry}
    >
      <TimeEntrySummaryCard timeEntry={timeEntry} />
      <NoticeBanner isInset tone="danger" icon="alert-outline" message={t('remove.warning')} />
      <SectionCard>
        <TextField multiline name="reason" label={t('common:fields.reason')} />
      </SectionCard>
    </FormScreen>
  );
}
