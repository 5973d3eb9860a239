import { addDaysToDate } from '@truckside/domain/dates';
import { MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { countDaysOff } from '@truckside/domain/timeOff';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import DateRangePicker from '@components/molecules/DateRangePicker';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useToday } from '@hooks/useToday';
import { createTimeOffRequest, updateTimeOffRequest } from '@repositories/timeOff';
import { createTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const timeOffSchema = object({
  // DateRangePicker shows this error, so the test has no message.
  end: string().test((end, { parent }) => end >= parent.start),
  reason: createTextSchema(MAX_TEXT_LENGTH),
});

function TimeOffFields() {
  const { t } = useTranslation('timeOff');
  const { values, setValues } = useFormikContext();
  return (
    <SectionCard>
      <DateRangePicker
        firstDate={values.start}
        lastDate={values.end}
        hint={t('dayCount', { count: countDaysOff(values) })}
        onChange={(start, end) => setValues({ ...values, start, end })}
      />
      <TextField multiline name="reason" label={t('common:fields.reason')} hint={t('reasonHint')} />
    </SectionCard>
  );
}

export default function TimeOffFormScreen({ navigation, route }) {
  const { t } = useTranslation('timeOff');
  const workspace = useWorkspace();
  const tomorrow = addDaysToDate(useToday(), 1);
  const request = useInitialRecord('timeOffRequests', route.params?.requestId);
  const { start, end, reason } = request ?? { start: tomorrow, end: tomorrow, reason: '' };

  async function saveRequest(fields, changedFields) {
    if (request) await updateTimeOffRequest(workspace, request, changedFields);
    else await createTimeOffRequest(workspace, fields);
    navigation.goBack();
    showSuccessToast(t('saved'));
  }

  return (
    <FormScreen
      title={request ? t('edit') : t('new')}
      initialValues={{ start, end, reason }}
      schema={timeOffSchema}
      submitLabel={request ? undefined : t('send')}
      onSubmit={saveRequest}
    >
      <TimeOffFields />
    </FormScreen>
  );
}
