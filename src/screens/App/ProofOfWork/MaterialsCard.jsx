import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useFormatter } from '@context/FormatterContext';
import { useIsAdmin } from '@hooks/useMembership';
import { useRecords, useRecordSelector } from '@hooks/useRecords';
import { useWorkOrderChildren } from '@hooks/useWorkOrderChildren';
import { findWorkOrderDoc } from '@repositories/financialDocs';
import { isMaterialOnInvoice } from '@repositories/materials';
import { sortPriceListItems } from '@repositories/priceListItems';

export default function MaterialsCard({ workOrder }) {
  const { t } = useTranslation('materials');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { formatDecimal } = useFormatter();
  const { records: materials, olderRecords } = useWorkOrderChildren('materials', workOrder);
  const hasOptions = useRecords('materialOptions').length > 0;
  const invoice = useRecordSelector((view) => findWorkOrderDoc(view, workOrder.id, 'invoice'));
  const openForm = (materialId) => navigation.navigate('MaterialForm', { workOrderId: workOrder.id, materialId });

  function renderNextStep() {
    if (hasOptions) return <AppButton variant="text" icon="plus" label={t('add')} onPress={() => openForm()} />;
    if (!isAdmin) return <AppText color="secondaryText">{t('noOptions')}</AppText>;
    const openPriceList = () => navigation.navigate('PriceList');
    return <AppButton variant="text" icon="tag-outline" label={t('openPriceList')} onPress={openPriceList} />;
  }

  return (
    <SectionCard title={t('title')}>
      {sortPriceListItems(materials).map(({ id, name, qty, isPending }) => (
        <ListRow
          key={id}
          title={name}
          trailing={<AppText isBold>× {formatDecimal(qty)}</AppText>}
          onPress={() => openForm(id)}
        >
          {invoice && !isMaterialOnInvoice(name, invoice) && (
            <Row>
              <StatusBadge tone="warning" label={t('notInvoiced')} />
            </Row>
          )}
          {isPending && <PendingLabel />}
        </ListRow>
      ))}
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {renderNextStep()}
    </SectionCard>
  );
}
