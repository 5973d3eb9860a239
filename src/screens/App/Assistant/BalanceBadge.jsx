import { countRemainingAiMessages } from '@truckside/domain/plans';
import { useTranslation } from 'react-i18next';
import StatusBadge from '@components/atoms/StatusBadge';
import { useCompany } from '@hooks/useMembership';

export default function BalanceBadge() {
  const { t } = useTranslation('assistant');
  const count = countRemainingAiMessages(useCompany());
  return <StatusBadge tone={count > 0 ? 'primary' : 'warning'} label={t('messagesLeft', { count })} />;
}
