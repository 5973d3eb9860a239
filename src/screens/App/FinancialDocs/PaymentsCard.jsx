import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import SectionCard from '@components/molecules/SectionCard';
import { PAYMENT_METHOD_ICONS } from '@constants/financialDocStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { reversePayment } from '@repositories/financialDocRequests';
import { joinDetails } from '@utils/text';

export default function PaymentsCard({ invoice }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const { formatDate, formatMoney } = useFormatter();
  const [runAction] = useConfirmedAction();

  function renderPayment(payment) {
    const amount = formatMoney(payment.amount);
    const confirmReversal = () =>
      runAction({
        confirmation: {
          title: t('reverse.title', { amount }),
          message: t('reverse.message'),
          confirmLabel: t('reverse.confirm'),
          isDestructive: true,
        },
        action: () => reversePayment(workspace, invoice.id, payment.id),
        successMessage: t('reverse.done'),
      });
    return (
      <DetailRow
        key={payment.id}
        icon={PAYMENT_METHOD_ICONS[payment.paymentMethod]}
        label={joinDetails(formatDate(payment.paidOn), t(`payments.methods.${payment.paymentMethod}`))}
        value={amount}
        action={{ icon: 'undo', label: t('reverse.label', { amount }), onPress: confirmReversal }}
      />
    );
  }

  return <SectionCard title={t('payments.title')}>{invoice.payments.map(renderPayment)}</SectionCard>;
}
