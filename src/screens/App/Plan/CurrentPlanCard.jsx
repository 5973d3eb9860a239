import { countOccupiedSeats } from '@truckside/domain/members';
import { getNextPeriodStart } from '@truckside/domain/plans';
import { useTranslation } from 'react-i18next';
import StatusBadge from '@components/atoms/StatusBadge';
import SectionCard from '@components/molecules/SectionCard';
import UsageBar from '@components/molecules/UsageBar';
import ValueRow from '@components/molecules/ValueRow';
import UsageBars from '@components/organisms/UsageBars';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';

export default function CurrentPlanCard() {
  const { t } = useTranslation('plan');
  const { formatDate, formatDecimal, formatInstantDate } = useFormatter();
  const company = useCompany();
  const { planTier, planExpiresAt, seatLimit } = company;
  const seatCount = countOccupiedSeats(useRecords('members'), useCurrentTime());
  return (
    <SectionCard title={t(`tiers.${planTier}`)} accessory={<StatusBadge tone="success" label={t('current')} />}>
      <UsageBar label={t('usage.seats')} used={seatCount} limit={seatLimit} formatValue={formatDecimal} />
      <UsageBars />
      <ValueRow label={t('resetsOn')} value={formatDate(getNextPeriodStart(company))} />
      {planExpiresAt && <ValueRow label={t('paidUntil')} value={formatInstantDate(planExpiresAt)} />}
    </SectionCard>
  );
}
