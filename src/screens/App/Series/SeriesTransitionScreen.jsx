import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppText from '@components/atoms/AppText';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import FormScreen from '@components/organisms/FormScreen';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { useRecord, useRecordSelector } from '@hooks/useRecords';
import { countRemovedVisits } from '@repositories/workOrderSeries';
import { joinDetails } from '@utils/text';
import { useSeriesChange } from './useSeriesChange';

const schema = object();

function TransitionFields({ series, operation }) {
  const { t } = useTranslation('series');
  const { timeZone } = useCompany();
  const [{ value: fromDate }, , { setValue }] = useField('fromDate');
  const client = useRecord('clients', series.clientId);
  const count = useRecordSelector((view) => countRemovedVisits(view, series, operation, { fromDate, timeZone }));

  return (
    <>
      <SectionCard title={joinDetails(series.title, client?.name)}>
        <AppText color="secondaryText">{t(`${operation}.message`)}</AppText>
        <DateOrTimePicker mode="date" label={t(`${operation}.date`)} value={fromDate} onChange={setValue} />
      </SectionCard>
      {count > 0 && <NoticeBanner isInset icon="calendar-remove-outline" message={t('removedVisits', { count })} />}
    </>
  );
}

/** Pauses, resumes or ends a series from a date, according to the route parameter `operation`. */
export default function SeriesTransitionScreen({ route }) {
  const { t } = useTranslation('series');
  const { seriesId, operation, fromDate } = route.params;
  const series = useInitialRecord('workOrderSeries', seriesId);
  const saveChange = useSeriesChange(series, operation);

  return (
    <FormScreen
      title={t(`${operation}.title`)}
      initialValues={{ fromDate }}
      schema={schema}
      submitLabel={t(`${operation}.title`)}
      submitVariant={operation === 'end' ? 'danger' : 'primary'}
      onSubmit={saveChange}
    >
      <TransitionFields series={series} operation={operation} />
    </FormScreen>
  );
}
