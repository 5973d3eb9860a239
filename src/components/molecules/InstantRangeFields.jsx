import { getIntervalMilliseconds } from '@truckside/domain/hours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import InstantField from './InstantField';

/** Edits the Formik fields `start` and `end`. Moving the start keeps the duration. */
export default function InstantRangeFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();

  function moveStart(start) {
    const duration = getIntervalMilliseconds(values);
    setValues({ ...values, start, end: duration > 0 ? addMilliseconds(start, duration).toISOString() : values.end });
  }

  return (
    <>
      <InstantField
        name="start"
        dateLabel={t('fields.startDate')}
        timeLabel={t('fields.startTime')}
        onChange={moveStart}
      />
      <InstantField name="end" dateLabel={t('fields.endDate')} timeLabel={t('fields.endTime')} />
    </>
  );
}
