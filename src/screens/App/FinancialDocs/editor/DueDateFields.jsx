import { addDaysToDate } from '@truckside/domain/dates';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppIconButton from '@components/atoms/AppIconButton';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import SelectField from '@components/organisms/SelectField';
import { useToday } from '@hooks/useToday';
import { getTermsOptions } from '@utils/financialFields';

/** A draft has terms, counted from the day it is sent, or a set date. A sent invoice has only the date. */
export default function DueDateFields({ isDraft }) {
  const { t } = useTranslation('financialDocs');
  const today = useToday();
  const { values, setFieldValue } = useFormikContext();
  const { dueDate, termsDays } = values;
  const setDueDate = (date) => setFieldValue('dueDate', date);

  const toggleAction = dueDate
    ? { icon: 'close', label: t('terms.fromSending'), onPress: () => setDueDate(null) }
    : {
        icon: 'calendar-edit-outline',
        label: t('terms.onDate'),
        onPress: () => setDueDate(addDaysToDate(today, termsDays)),
      };

  return (
    <Row gap="xs">
      <Fill>
        {dueDate ? (
          <DateOrTimePicker mode="date" label={t('fields.dueDate')} value={dueDate} onChange={setDueDate} />
        ) : (
          <SelectField name="termsDays" label={t('fields.due')} options={getTermsOptions(termsDays)} />
        )}
      </Fill>
      {isDraft && <AppIconButton {...toggleAction} />}
    </Row>
  );
}
