import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import IconLabel from '@components/molecules/IconLabel';
import StripedCard from '@components/molecules/StripedCard';
import { REQUEST_STATUS_STYLES } from '@constants/requestStatuses';
import { useFormatter } from '@context/FormatterContext';
import RequestWorkLabel from './RequestWorkLabel';

function RequestCard({ request }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatter();
  const photoCount = request.photoIds.length;
  return (
    <StripedCard
      title={request.name}
      subtitle={request.address}
      tone={REQUEST_STATUS_STYLES[request.status].tone}
      badgeLabel={t(`statuses.${request.status}`)}
      isPending={request.isPending}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    >
      <AppText numberOfLines={2}>{request.details}</AppText>
      <RequestWorkLabel request={request} />
      <Row wraps gap="md">
        <IconLabel icon="clock-outline" label={formatRecentTime(request.createdAt)} />
        {photoCount > 0 && <IconLabel icon="image-outline" label={t('photoCount', { count: photoCount })} />}
      </Row>
    </StripedCard>
  );
}

export default memo(RequestCard);
