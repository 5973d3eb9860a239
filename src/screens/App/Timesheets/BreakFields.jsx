import { addDaysToDate, getDateInZone, getInstantInZone, getTimeInZone } from '@truckside/domain/dates';
import { MAX_BREAK_COUNT } from '@truckside/domain/timeEntries';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ArrayField from '@components/molecules/ArrayField';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import FieldRow from '@components/molecules/FieldRow';
import SectionCard from '@components/molecules/SectionCard';
import { useCompany } from '@hooks/useMembership';

const DEFAULT_BREAK_MINUTES = 30;
const DEFAULT_MINUTES_BEFORE_BREAK = 120;

/** Edits only the time. The date is the first one, from the clock-in on, that has that time. */
function BreakTimeField({ name, label }) {
  const { timeZone } = useCompany();
  const { clockIn } = useFormikContext().values;
  const [{ value }, { error }, { setValue }] = useField(name);

  function setTime(time) {
    const dayOffset = time < getTimeInZone(clockIn, timeZone) ? 1 : 0;
    setValue(getInstantInZone(addDaysToDate(getDateInZone(clockIn, timeZone), dayOffset), time, timeZone));
  }

  return (
    <DateOrTimePicker
      mode="time"
      icon={null}
      label={label}
      value={getTimeInZone(value, timeZone)}
      error={error}
      onChange={setTime}
    />
  );
}

export default function BreakFields() {
  const { t } = useTranslation('timesheets');
  const { values, setFieldValue } = useFormikContext();
  const lastBreak = values.breaks.at(-1);
  const getDefaultEnd = (start) => addMinutes(start, DEFAULT_BREAK_MINUTES).toISOString();

  function createBreak() {
    const start = addMinutes(
      startOfMinute(lastBreak?.end ?? values.clockIn),
      DEFAULT_MINUTES_BEFORE_BREAK,
    ).toISOString();
    return { start, end: getDefaultEnd(start) };
  }

  return (
    <SectionCard title={t('form.breaks')}>
      <ArrayField
        name="breaks"
        maxCount={lastBreak?.end === null ? values.breaks.length : MAX_BREAK_COUNT}
        addLabel={t('form.addBreak')}
        getRemoveLabel={(number) => t('form.removeBreak', { number })}
        createItem={createBreak}
      >
        {(itemName, index, { start, end }) => (
          <FieldRow>
            <BreakTimeField name={`${itemName}.start`} label={t('form.breakStart')} />
            {end ? (
              <BreakTimeField name={`${itemName}.end`} label={t('form.breakEnd')} />
            ) : (
              <AppButton
                variant="text"
                label={t('clock:actions.end_break')}
                onPress={() => setFieldValue(`${itemName}.end`, getDefaultEnd(start))}
              />
            )}
          </FieldRow>
        )}
      </ArrayField>
    </SectionCard>
  );
}
