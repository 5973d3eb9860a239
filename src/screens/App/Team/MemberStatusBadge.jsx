import { getMemberStatus } from '@truckside/domain/members';
import { useTranslation } from 'react-i18next';
import StatusBadge from '@components/atoms/StatusBadge';
import { useCurrentTime } from '@hooks/useCurrentTime';

const STATUS_TONES = { active: 'success', invited: 'primary', invite_expired: 'warning', inactive: 'neutral' };

export default function MemberStatusBadge({ member }) {
  const { t } = useTranslation('team');
  const status = getMemberStatus(member, useCurrentTime());
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
