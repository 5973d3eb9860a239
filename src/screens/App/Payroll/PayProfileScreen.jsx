import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { usePayProfile } from '@hooks/usePayProfile';
import { useRecord } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { canEditMember } from '@repositories/members';
import { joinDetails } from '@utils/text';
import PayAdjustmentsCard from './PayAdjustmentsCard';

export default function PayProfileScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const { formatDate, formatDecimal, formatMoney } = useFormatter();
  const workspace = useWorkspace();
  const { memberId } = route.params;
  const member = useRecord('members', memberId);
  const { rates, deductions, openingBalance, currentRate } = usePayProfile(memberId);
  const canEdit = member && canEditMember(member, workspace.memberId);

  const footer = canEdit && (
    <ActionBar>
      <AppButton
        icon="pencil-outline"
        label={t('editProfile')}
        onPress={() => navigation.navigate('PayProfileForm', { memberId })}
      />
    </ActionBar>
  );

  return (
    <WorkspaceScreen title={member?.name}>
      <ScrollContent refreshControl={useRefreshControl()} footer={footer}>
        <SectionCard
          title={t('team:hourlyRate')}
          accessory={currentRate && <AppText variant="title">{formatMoney(currentRate)}</AppText>}
        >
          {rates.length > 1 &&
            rates.map(({ effectiveFrom, hourlyRate }, index) => (
              <ValueRow
                key={effectiveFrom}
                label={index === 0 ? t('rates.first') : t('rates.from', { date: formatDate(effectiveFrom) })}
                value={formatMoney(hourlyRate)}
              />
            ))}
          {rates.length === 0 && <ValueRow label={t('rates.none')} />}
        </SectionCard>
        <SectionCard title={t('deductions.title')}>
          {deductions.map(({ name, type, value }, index) => (
            <ValueRow
              key={index}
              label={name}
              value={type === 'percent' ? `${formatDecimal(value)}%` : formatMoney(value)}
            />
          ))}
          {deductions.length === 0 && <ValueRow label={t('none')} />}
        </SectionCard>
        {openingBalance && (
          <SectionCard title={joinDetails(t('openingBalance.title'), openingBalance.year)}>
            <ValueRow label={t('gross')} value={formatMoney(openingBalance.gross)} />
            <ValueRow label={t('net')} value={formatMoney(openingBalance.net)} />
          </SectionCard>
        )}
        <PayAdjustmentsCard memberId={memberId} />
        <ListRow
          isCard
          icon="timer-outline"
          title={t('clock:hours')}
          onPress={() => navigation.navigate('MemberTimesheet', { memberId })}
        />
      </ScrollContent>
    </WorkspaceScreen>
  );
}
