import { getLastActionTime } from '@truckside/domain/clock';
import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import InstantField from '@components/molecules/InstantField';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ValueRow from '@components/molecules/ValueRow';
import FormScreen from '@components/organisms/FormScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useRecord } from '@hooks/useRecords';
import { closeTimeEntry } from '@repositories/timeEntries';
import { createRequiredTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

export default function CloseTimeEntryScreen({ navigation, route }) {
  const { t } = useTranslation('clock');
  const workspace = useWorkspace();
  const { formatDateTime } = useFormatter();
  const timeEntry = useInitialRecord('timeEntries', route.params.timeEntryId);
  const member = useRecord('members', timeEntry.memberId);
  const lastActionTime = getLastActionTime(timeEntry);

  const schema = object({
    clockOut: string()
      .test(
        'order',
        t('close.tooEarly', { time: formatDateTime(lastActionTime) }),
        (clockOut) => clockOut >= lastActionTime,
      )
      .test('past', t('close.inFuture'), (clockOut) => new Date(clockOut) <= new Date()),
    reason: createRequiredTextSchema(MAX_TEXT_LENGTH),
  });

  async function saveClockOut(fields) {
    await closeTimeEntry(workspace, timeEntry.id, fields);
    showSuccessToast(t('close.done'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('close.title')}
      initialValues={{ clockOut: new Date().toISOString(), reason: '' }}
      schema={schema}
      onSubmit={saveClockOut}
    >
      <SectionCard title={member?.name}>
        <ValueRow label={t('events.clock_in')} value={formatDateTime(timeEntry.clockIn)} />
        <InstantField name="clockOut" dateLabel={t('common:fields.endDate')} timeLabel={t('common:fields.endTime')} />
        <TextField multiline name="reason" label={t('common:fields.reason')} hint={t('close.reasonHint')} />
      </SectionCard>
    </FormScreen>
  );
}
