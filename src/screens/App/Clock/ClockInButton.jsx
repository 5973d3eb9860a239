import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useClockActions } from '@hooks/useClockActions';

export default function ClockInButton({ workOrder, isSecondary }) {
  const { t } = useTranslation('clock');
  const { clockIn } = useClockActions();
  return (
    <AppButton
      isLarge
      variant={isSecondary ? 'outlined' : 'success'}
      icon="play-circle-outline"
      label={t('actions.clock_in')}
      accessibilityHint={workOrder.title}
      onPress={() => clockIn(workOrder)}
    />
  );
}
