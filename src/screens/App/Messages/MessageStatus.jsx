import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import PendingLabel from '@components/molecules/PendingLabel';
import { useFormatter } from '@context/FormatterContext';

const MIN_SHOWN_DELAY_MINUTES = 5;

export default function MessageStatus({ message: { sentAt, createdAt, isPending }, isOwn }) {
  const { t } = useTranslation('messages');
  const { formatTime, formatRecentTime } = useFormatter();
  if (isPending) return <PendingLabel />;

  const timeText =
    differenceInMinutes(createdAt, sentAt) >= MIN_SHOWN_DELAY_MINUTES
      ? t('delayed', { writtenTime: formatRecentTime(sentAt), arrivalTime: formatTime(createdAt) })
      : formatTime(createdAt);
  if (isOwn) return <IconLabel icon="check" variant="caption" label={timeText} />;
  return (
    <AppText variant="caption" color="secondaryText">
      {timeText}
    </AppText>
  );
}
