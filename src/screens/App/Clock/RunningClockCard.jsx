import { getClockState, getLastActionTime } from '@truckside/domain/clock';
import { listClockEvents } from '@truckside/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import ElapsedTime from '@components/molecules/ElapsedTime';
import IconLabel from '@components/molecules/IconLabel';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import { CLOCK_STATE_TONES } from '@constants/clockStates';
import { useFormatter } from '@context/FormatterContext';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

function LocationStatus({ timeEntry }) {
  const { t } = useTranslation('clock');
  if (timeEntry.isLocating) return <IconLabel icon="crosshairs-gps" label={t('location.finding')} />;
  if (listClockEvents(timeEntry).at(-1).location)
    return <IconLabel icon="map-marker-check-outline" label={t('location.saved')} />;
  return <IconLabel icon="map-marker-off-outline" color="warning" label={t('flags.no_location')} />;
}

export default function RunningClockCard({ timeEntry, children }) {
  const { t } = useTranslation('clock');
  const { formatRecentTime } = useFormatter();
  const clockState = getClockState(timeEntry);
  const stateStart = clockState === 'on_break' ? getLastActionTime(timeEntry) : timeEntry.clockIn;
  const typeLabel = timeEntry.entryType !== 'job' && t(`entryTypes.${timeEntry.entryType}`);

  return (
    <SectionCard>
      <View style={styles.summary}>
        <StatusBadge tone={CLOCK_STATE_TONES[clockState]} label={joinDetails(t(`states.${clockState}`), typeLabel)} />
        <ElapsedTime
          adjustsFontSizeToFit
          numberOfLines={1}
          timeEntry={timeEntry}
          variant="display"
          maxFontSizeMultiplier={1}
          style={styles.digits}
        />
        <Row wraps style={styles.details}>
          <AppText variant="label" color="secondaryText">
            {t('since', { time: formatRecentTime(stateStart) })}
          </AppText>
          <LocationStatus timeEntry={timeEntry} />
        </Row>
      </View>
      {timeEntry.isUnderReview && (
        <NoticeBanner isInset tone="info" icon="clock-alert-outline" message={t('underReview')} />
      )}
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  digits: { fontSize: 56 },
  details: { justifyContent: 'center' },
});
