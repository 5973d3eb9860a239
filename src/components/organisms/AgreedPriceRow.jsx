import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import { useFormatter } from '@context/FormatterContext';

/** Renders nothing without a `price`, which an employee's records never have. */
export default function AgreedPriceRow({ price }) {
  const { t } = useTranslation('workOrders');
  const { formatMoney } = useFormatter();
  return <DetailRow icon="tag-outline" label={t('price')} value={price && formatMoney(price)} />;
}
