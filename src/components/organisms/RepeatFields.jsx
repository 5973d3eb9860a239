import { addDaysToDate, getDateInZone } from '@truckside/domain/dates';
import { REPEAT_RULES } from '@truckside/domain/recurrence';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import SwitchRow from '@components/molecules/SwitchRow';
import { useCompany } from '@hooks/useMembership';
import SelectField from './SelectField';

const DEFAULT_SERIES_DAYS = 84;

/** Edits the Formik fields `repeat` and `repeatUntil` of a series that begins at the field `start`. */
export default function RepeatFields({ isRequired }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useCompany();
  const { values, errors, setValues, setFieldValue } = useFormikContext();
  const rules = REPEAT_RULES.filter((rule) => !isRequired || rule !== 'none');
  const setRepeatUntil = (date) => setFieldValue('repeatUntil', date);

  function setHasEnd(hasEnd) {
    setRepeatUntil(hasEnd ? addDaysToDate(getDateInZone(values.start, timeZone), DEFAULT_SERIES_DAYS) : null);
  }

  return (
    <>
      <SelectField
        name="repeat"
        label={t('repeat')}
        options={rules.map((value) => ({ value, label: t(`repeats.${value}`) }))}
        onChange={(repeat) =>
          setValues({ ...values, repeat, repeatUntil: repeat === 'none' ? null : values.repeatUntil })
        }
      />
      {values.repeat !== 'none' && (
        <SwitchRow label={t('hasEnd')} value={values.repeatUntil !== null} onChange={setHasEnd} />
      )}
      {values.repeatUntil && (
        <DateOrTimePicker
          mode="date"
          label={t('repeatUntil')}
          value={values.repeatUntil}
          error={errors.repeatUntil}
          onChange={setRepeatUntil}
        />
      )}
    </>
  );
}
