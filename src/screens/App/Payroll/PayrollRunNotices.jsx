import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useFormatter } from '@context/FormatterContext';
import { useRecordsById } from '@hooks/useRecords';

/** What blocks a run, and which hours it leaves out. Each notice leads to its fix. */
export default function PayrollRunNotices({ preview, onChangePeriodStart }) {
  const { t } = useTranslation('payroll');
  const { navigate } = useNavigation();
  const { formatDate, formatInstantDate } = useFormatter();
  const membersById = useRecordsById('members');
  const getName = (memberId) => membersById.get(memberId)?.name;
  const { openTimeEntries, timeEntryReviews, unratedMemberIds, earliestExcludedDate } = preview;

  const notices = [
    ...openTimeEntries.map(({ id, memberId, clockIn }) => ({
      tone: 'danger',
      message: t('run.notices.openEntry', { name: getName(memberId), date: formatInstantDate(clockIn) }),
      onPress: () => navigate('TimeEntry', { timeEntryId: id }),
    })),
    ...timeEntryReviews.map(({ id, memberId, startedAt }) => ({
      message: t('run.notices.review', { name: getName(memberId), date: formatInstantDate(startedAt) }),
      onPress: () => navigate('TimeEntryReview', { reviewId: id }),
    })),
    ...unratedMemberIds.map((memberId) => ({
      message: t('run.notices.noRate', { name: getName(memberId) }),
      onPress: () => navigate('PayProfileForm', { memberId, addsRate: true }),
    })),
    earliestExcludedDate && {
      message: t('run.notices.earlierHours', { date: formatDate(earliestExcludedDate) }),
      onPress: () => onChangePeriodStart(earliestExcludedDate),
    },
  ];
  return notices
    .filter(Boolean)
    .map((notice, index) => <NoticeBanner key={index} isInset icon="alert-outline" {...notice} />);
}
