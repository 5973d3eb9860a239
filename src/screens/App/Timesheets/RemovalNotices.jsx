import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';

export default function RemovalNotices({ removals }) {
  const { t } = useTranslation('timesheets');
  const { formatDateTime, formatSchedule } = useFormatter();
  const membersById = useRecordsById('members');
  return removals.map(({ id, clockIn, clockOut, removedBy, reason }) => (
    <NoticeBanner
      key={id}
      isInset
      tone="neutral"
      icon="clock-remove-outline"
      message={t('remove.notice', {
        name: membersById.get(removedBy)?.name,
        times: clockOut ? formatSchedule(clockIn, clockOut) : formatDateTime(clockIn),
        reason,
      })}
    />
  ));
}
