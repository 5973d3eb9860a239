import { useNavigation } from '@react-navigation/native';
import { getClockState } from '@truckside/domain/clock';
import { useTranslation } from 'react-i18next';
import ElapsedTime from '@components/molecules/ElapsedTime';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { CLOCK_STATE_TONES } from '@constants/clockStates';
import { useAppearance } from '@context/AppearanceContext';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { maxFontScales } from '@themes/metrics';

export default function RunningClockStrip() {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const { colors } = useAppearance();
  const timeEntry = useOpenTimeEntry();
  if (!timeEntry) return null;

  const clockState = getClockState(timeEntry);
  const tone = CLOCK_STATE_TONES[clockState];
  return (
    <NoticeBanner
      tone={tone}
      icon="timer-outline"
      message={t(`states.${clockState}`)}
      trailing={
        <ElapsedTime
          isBold
          timeEntry={timeEntry}
          color={colors.tones[tone].text}
          maxFontSizeMultiplier={maxFontScales.compact}
        />
      }
      onPress={() => navigation.navigate('DailySchedule')}
    />
  );
}
