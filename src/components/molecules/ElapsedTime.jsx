import { getWorkedMilliseconds } from '@truckside/domain/hours';
import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import { useCurrentTime } from '@hooks/useCurrentTime';

function formatStopwatch(milliseconds) {
  const totalSeconds = Math.floor(milliseconds / 1000);
  const padDigits = (value) => String(value).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padDigits(Math.floor(totalSeconds / 60) % 60)}:${padDigits(totalSeconds % 60)}`;
}

/** The live worked time of `timeEntry`. Only this text re-renders each second. */
export default function ElapsedTime({ timeEntry, style, ...textProps }) {
  const now = useCurrentTime(1_000);
  return (
    <AppText role="timer" style={[styles.digits, style]} {...textProps}>
      {formatStopwatch(getWorkedMilliseconds(timeEntry, now))}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
