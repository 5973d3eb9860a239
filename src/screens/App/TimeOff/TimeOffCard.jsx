import { useNavigation } from '@react-navigation/native';
import { countDaysOff } from '@truckside/domain/timeOff';
import { useTranslation } from 'react-i18next';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import { TIME_OFF_STATUS_STYLES } from '@constants/timeOffStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { joinDetails } from '@utils/text';
import { useConflictingWorkOrders } from './useConflictingWorkOrders';

export default function TimeOffCard({ request }) {
  const { t } = useTranslation('timeOff');
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const author = useRecord('members', request.memberId);
  const conflictCount = useConflictingWorkOrders(request)?.length;
  const durationText = t('dayCount', { count: countDaysOff(request) });

  return (
    <StripedCard
      title={author?.name}
      subtitle={request.reason}
      tone={TIME_OFF_STATUS_STYLES[request.status].tone}
      badgeLabel={t(`statuses.${request.status}`)}
      isPending={request.isPending}
      onPress={() => navigation.navigate('TimeOffRequest', { requestId: request.id })}
    >
      <IconLabel icon="calendar-range" label={joinDetails(formatDateRange(request.start, request.end), durationText)} />
      {conflictCount > 0 && (
        <IconLabel icon="alert-outline" color="warning" label={t('conflicts', { count: conflictCount })} />
      )}
    </StripedCard>
  );
}
