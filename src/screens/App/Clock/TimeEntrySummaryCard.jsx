import { getClockState } from '@truckside/domain/clock';
import { convertToHours, getWorkedMilliseconds } from '@truckside/domain/hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import TimeEntryFlags from '@components/molecules/TimeEntryFlags';
import { CLOCK_STATE_TONES } from '@constants/clockStates';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecord } from '@hooks/useRecords';
import { getWorkOrderHeading } from '@repositories/workOrders';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

export default function TimeEntrySummaryCard({ timeEntry }) {
  const { t } = useTranslation('clock');
  const { formatDuration, formatInstantDate } = useFormatter();
  const member = useRecord('members', timeEntry.memberId);
  const workOrder = useRecord('workOrders', timeEntry.workOrderId);
  const workedMilliseconds = getWorkedMilliseconds(timeEntry, useCurrentTime());
  const clockState = getClockState(timeEntry);

  return (
    <SectionCard style={styles.card}>
      <AppText isCentered variant="heading">
        {member?.name}
      </AppText>
      <AppText isCentered variant="label" color="secondaryText">
        {joinDetails(
          timeEntry.entryType !== 'job' && t(`entryTypes.${timeEntry.entryType}`),
          workOrder && getWorkOrderHeading(workOrder),
          formatInstantDate(timeEntry.clockIn),
        )}
      </AppText>
      <AppText isCentered adjustsFontSizeToFit numberOfLines={1} variant="display">
        {formatDuration(workedMilliseconds)}
      </AppText>
      {timeEntry.clockOut ? (
        <AppText isCentered color="secondaryText">
          {t('decimalHours', { hours: convertToHours(workedMilliseconds) })}
        </AppText>
      ) : (
        <StatusBadge tone={CLOCK_STATE_TONES[clockState]} label={t(`states.${clockState}`)} />
      )}
      <TimeEntryFlags flags={timeEntry.flags} />
      {timeEntry.isPending && <PendingLabel />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.xs } });
