import { TIME_ENTRY_TYPES } from '@truckside/domain/clock';
import { getDateInZone } from '@truckside/domain/dates';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import InstantField from '@components/molecules/InstantField';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedField from '@components/molecules/SegmentedField';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import SelectField from '@components/organisms/SelectField';
import { useCompany } from '@hooks/useMembership';
import { useRecord, useRecords } from '@hooks/useRecords';
import { useWorkOrderOptionBuilder } from '@hooks/useWorkOrderOptionBuilder';
import { getMemberOptions } from '@repositories/members';
import { sortWorkOrdersByProximity } from '@repositories/workOrders';
import BreakFields from './BreakFields';

function WorkOrderField() {
  const { t } = useTranslation('timesheets');
  const buildOption = useWorkOrderOptionBuilder();
  const workOrders = useRecords('workOrders');
  const options = useMemo(() => sortWorkOrdersByProximity(workOrders).map(buildOption), [workOrders, buildOption]);
  return (
    <SelectField
      name="workOrderId"
      label={t('form.workOrder')}
      emptyMessage={t('form.noWorkOrders')}
      options={options}
    />
  );
}

/** `isNew` adds the member picker, and `canStayOpen` the switch that leaves the clock running. */
export default function TimeEntryFields({ isNew, canStayOpen }) {
  const { t } = useTranslation('timesheets');
  const { timeZone } = useCompany();
  const { values, setValues } = useFormikContext();
  const members = useRecords('members');
  const member = useRecord('members', values.memberId);
  const typeOptions = TIME_ENTRY_TYPES.map((value) => ({ value, label: t(`clock:entryTypes.${value}`) }));

  // A new date moves the whole entry; a new time moves only its start.
  function moveClockIn(clockIn) {
    if (getDateInZone(clockIn, timeZone) === getDateInZone(values.clockIn, timeZone)) {
      setValues({ ...values, clockIn });
      return;
    }
    const offsetMilliseconds = new Date(clockIn) - new Date(values.clockIn);
    const moveInstant = (instant) => instant && addMilliseconds(instant, offsetMilliseconds).toISOString();
    const breaks = values.breaks.map(({ start, end }) => ({ start: moveInstant(start), end: moveInstant(end) }));
    setValues({ ...values, clockIn, clockOut: moveInstant(values.clockOut), breaks });
  }

  return (
    <>
      <SectionCard title={isNew ? undefined : member?.name}>
        {isNew && (
          <SelectField
            name="memberId"
            label={t('form.member')}
            options={getMemberOptions(members, [values.memberId])}
          />
        )}
        <SegmentedField name="entryType" label={t('form.entryType')} options={typeOptions} />
        {values.entryType !== 'shop' && <WorkOrderField />}
        <InstantField
          name="clockIn"
          dateLabel={t('common:fields.startDate')}
          timeLabel={t('common:fields.startTime')}
          onChange={moveClockIn}
        />
        {canStayOpen && <SwitchField name="isOpen" label={t('form.isOpen')} />}
        {!values.isOpen && (
          <InstantField name="clockOut" dateLabel={t('common:fields.endDate')} timeLabel={t('common:fields.endTime')} />
        )}
      </SectionCard>
      <BreakFields />
      <SectionCard>
        <TextField multiline name="reason" label={t('common:fields.reason')} hint={t('form.reasonHint')} />
      </SectionCard>
    </>
  );
}
