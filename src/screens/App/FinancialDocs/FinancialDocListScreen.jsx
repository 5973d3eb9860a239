import { FINANCIAL_DOC_TYPES } from '@truckside/domain/financialDocs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SearchField from '@components/molecules/SearchField';
import SegmentedControl from '@components/molecules/SegmentedControl';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { spacing } from '@themes/metrics';
import FinancialDocList from './FinancialDocList';

const TABS = [
  { name: 'unpaid', type: 'invoice', status: 'sent', icon: 'cash-clock' },
  { name: 'overdue', type: 'invoice', status: 'sent', icon: 'clock-alert-outline' },
  { name: 'draftInvoices', type: 'invoice', status: 'draft', icon: 'file-edit-outline' },
  { name: 'paid', type: 'invoice', status: 'paid', icon: 'check-circle-outline' },
  { name: 'void', type: 'invoice', status: 'void', icon: 'cancel' },
  { name: 'sent', type: 'estimate', status: 'sent', icon: 'send-outline' },
  { name: 'draftEstimates', type: 'estimate', status: 'draft', icon: 'file-edit-outline' },
  { name: 'accepted', type: 'estimate', status: 'accepted', icon: 'check-circle-outline' },
  { name: 'declined', type: 'estimate', status: 'declined', icon: 'close-circle-outline' },
];

const getTab = (tabName) => TABS.find(({ name }) => name === tabName);

/** The route parameter `screen` opens one of TABS by name, such as "overdue" or "accepted". */
export default function FinancialDocListScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const [query, setQuery] = useState('');
  const { type } = getTab(route.params?.screen ?? 'unpaid');
  const tabs = TABS.filter((tab) => tab.type === type).map((tab) => ({ ...tab, label: t(`views.${tab.name}.label`) }));
  const selectType = (selectedType) =>
    navigation.setParams({ screen: TABS.find((tab) => tab.type === selectedType).name });

  const menuItems = [
    {
      icon: 'file-multiple-outline',
      label: t('invoiceBatch:title'),
      onPress: () => navigation.navigate('InvoiceBatch'),
    },
    { icon: 'tag-outline', label: t('priceListItems:title'), onPress: () => navigation.navigate('PriceList') },
    { icon: 'file-cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('InvoiceSettings') },
  ];

  return (
    <WorkspaceScreen title={t('title')} menuItems={menuItems}>
      <View style={styles.typeControl}>
        <SegmentedControl
          label={t('title')}
          options={FINANCIAL_DOC_TYPES.map((value) => ({ value, label: t(`${value}.plural`) }))}
          value={type}
          onChange={selectType}
        />
      </View>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <StatusTabs tabs={tabs}>
        {(tabName) => <FinancialDocList tab={getTab(tabName)} query={query.trim()} />}
      </StatusTabs>
    </WorkspaceScreen>
  );
}

const styles = StyleSheet.create({
  typeControl: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: -spacing.xs },
});
