import { addDaysToDate, countDaysBetween } from '@truckside/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionSheet from '@components/molecules/ActionSheet';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useConflictConfirmation } from '@hooks/useConflictConfirmation';
import { useCompany } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';
import { moveWorkOrdersByDays } from '@repositories/dispatch';
import { dispatchWorkOrders } from '@repositories/workOrders';
import { showSuccessToast } from '@utils/toasts';

const SUGGESTED_DAY_OFFSETS = [1, 2, 3];

/** Moves `workOrders` from `date` to a date that the user picks, at the same wall-clock times. */
export default function MoveButton({ date, workOrders, onMoved }) {
  const { t } = useTranslation('dispatch');
  const workspace = useWorkspace();
  const { DateTimePicker } = useServices();
  const { timeZone } = useCompany();
  const { formatDate, formatDayHeading } = useFormatter();
  const today = useToday();
  const confirmConflicts = useConflictConfirmation();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const count = workOrders.length;

  const [moveToDate] = useAsyncAction(async (targetDate) => {
    closeOverlay();
    // A work order of several days may have started before `date`, so each moves by the same number of days.
    const dayCount = countDaysBetween(date, targetDate);
    const movedWorkOrders = moveWorkOrdersByDays(workOrders, dayCount, timeZone);
    if (dayCount === 0 || !(await confirmConflicts(movedWorkOrders))) return;
    await dispatchWorkOrders(workspace, movedWorkOrders, ['start', 'end']);
    showSuccessToast(t('move.done', { count, date: formatDate(targetDate) }));
    onMoved();
  });

  // Unfinished work of a past day is offered today and the days after it.
  const baseDate = date < today ? addDaysToDate(today, -1) : date;
  const items = [
    ...SUGGESTED_DAY_OFFSETS.map((dayOffset) => addDaysToDate(baseDate, dayOffset)).map((targetDate) => ({
      icon: 'calendar-arrow-right',
      label: formatDayHeading(targetDate, today),
      onPress: () => moveToDate(targetDate),
    })),
    { icon: 'calendar-month-outline', label: t('move.otherDate'), onPress: () => setOpenOverlay('datePicker') },
  ];
  const title = t('move.title', { count });

  return (
    <>
      <AppButton
        icon="calendar-arrow-right"
        label={t('move.label', { count })}
        onPress={() => setOpenOverlay('sheet')}
      />
      {openOverlay === 'sheet' && <ActionSheet title={title} items={items} onDismiss={closeOverlay} />}
      {openOverlay === 'datePicker' && (
        <DateTimePicker title={title} mode="date" value={date} onConfirm={moveToDate} onDismiss={closeOverlay} />
      )}
    </>
  );
}
