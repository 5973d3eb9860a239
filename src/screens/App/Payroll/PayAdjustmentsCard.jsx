import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useRecords } from '@hooks/useRecords';
import { deletePayAdjustment } from '@repositories/payroll';
import { sortByKey } from '@utils/collections';
import { buildDeleteConfirmation } from '@utils/confirmations';

/** The adjustments that wait for the member's next paycheck. */
export default function PayAdjustmentsCard({ memberId }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatMoney } = useFormatter();
  const [runAction] = useConfirmedAction();
  const adjustments = useRecords('payAdjustments').filter(
    (adjustment) => adjustment.memberId === memberId && !adjustment.paycheckId,
  );

  const confirmDeletion = ({ id, reason }) =>
    runAction({
      confirmation: buildDeleteConfirmation(t('adjustment.deleteTitle'), { message: reason }),
      action: () => deletePayAdjustment(workspace, id),
    });

  return (
    <SectionCard title={t('adjustment.pending')}>
      {sortByKey(adjustments, (adjustment) => adjustment.createdAt).map((adjustment) => (
        <DetailRow
          key={adjustment.id}
          icon="plus-minus-variant"
          label={adjustment.reason}
          value={formatMoney(adjustment.amount)}
          action={{ icon: 'delete-outline', label: t('common:delete'), onPress: () => confirmDeletion(adjustment) }}
        />
      ))}
      <AppButton
        variant="text"
        icon="plus"
        label={t('adjustment.add')}
        onPress={() => navigation.navigate('PayAdjustmentForm', { memberId })}
      />
    </SectionCard>
  );
}
