import { getLastActionTime } from '@truckside/domain/clock';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import AppText from '@components/atoms/AppText';
import InstantField from '@components/molecules/InstantField';
import SectionCard from '@components/molecules/SectionCard';
import FormScreen from '@components/organisms/FormScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useTimeEntryTitle } from '@hooks/useTimeEntryTitle';
import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { showErrorToast, showSuccessToast } from '@utils/toasts';

/**
 * Asks when a stale entry really ended. `tappedAt` is the time of the tap that led here; with `nextEntryType`, that tap
 * was a clock-in, which is recorded too.
 */
export default function ForgottenClockOutScreen({ navigation, route }) {
  const { t } = useTranslation('clock');
  const workspace = useWorkspace();
  const { formatDateTime } = useFormatter();
  const getTimeEntryTitle = useTimeEntryTitle();
  const { timeEntryId, tappedAt, nextEntryType, nextWorkOrderId } = route.params;
  const timeEntry = useInitialRecord('timeEntries', timeEntryId);
  const nextWorkOrder = useInitialRecord('workOrders', nextWorkOrderId);
  const scheduledEnd = useInitialRecord('workOrders', timeEntry.workOrderId)?.end;
  const lastActionTime = getLastActionTime(timeEntry);

  const schema = object({
    clockOut: string()
      .test('order', t('forgotten.tooEarly', { time: formatDateTime(lastActionTime) }), (time) => time > lastActionTime)
      .test('past', t('timesheets:validation.in_future'), (time) => time <= tappedAt),
  });
  const initialClockOut = schema.isValidSync({ clockOut: scheduledEnd }) ? scheduledEnd : lastActionTime;

  async function saveClockOut({ clockOut }) {
    const actions = [{ ...buildEntryAction(timeEntry, 'clock_out', clockOut), isManualTime: true }];
    if (nextEntryType) actions.push(buildClockIn(workspace, nextWorkOrder, tappedAt, nextEntryType));
    await recordClockActions(workspace, actions, showErrorToast);
    showSuccessToast(t(`confirmations.${actions.at(-1).type}`));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('forgotten.title')}
      initialValues={{ clockOut: initialClockOut }}
      schema={schema}
      submitLabel={nextEntryType ? t('forgotten.saveAndClockIn') : t('common:save')}
      onSubmit={saveClockOut}
    >
      <SectionCard title={getTimeEntryTitle(timeEntry)}>
        <AppText>{t('forgotten.message', { time: formatDateTime(timeEntry.clockIn) })}</AppText>
        <InstantField name="clockOut" dateLabel={t('common:fields.endDate')} timeLabel={t('common:fields.endTime')} />
      </SectionCard>
    </FormScreen>
  );
}
