import { addDaysToDate } from '@truckside/domain/dates';
import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';

/** `week` is the result of `useTimesheetWeek`. */
export default function WeekSelector({ week: { firstDate, lastDate, selectDate, timeEntries, olderRecords } }) {
  const { t } = useTranslation('timesheets');
  const { formatDuration, formatPeriod } = useFormatter();
  const workedMilliseconds = sumWorkedMilliseconds(timeEntries, useCurrentTime());
  const duration = olderRecords?.hasMore ? '–' : formatDuration(workedMilliseconds);
  return (
    <Row>
      <AppIconButton
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => selectDate(addDaysToDate(firstDate, -7))}
      />
      <Fill>
        <AppText isCentered role="heading" variant="heading">
          {formatPeriod(firstDate, lastDate)}
        </AppText>
        <AppText isCentered variant="label" color="secondaryText">
          {t('clock:total', { duration })}
        </AppText>
      </Fill>
      <AppIconButton
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => selectDate(addDaysToDate(firstDate, 7))}
      />
    </Row>
  );
}
