import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useRecords } from '@hooks/useRecords';
import { getPriceListItemSearchText, sortPriceListItems } from '@repositories/priceListItems';
import { filterByQuery } from '@utils/search';
import { joinDetails } from '@utils/text';

export default function PriceListScreen({ navigation }) {
  const { t } = useTranslation('priceListItems');
  const { formatMoney } = useFormatter();
  const [query, setQuery] = useState('');
  const items = useRecords('priceListItems');
  const sortedItems = useMemo(() => sortPriceListItems(items), [items]);
  const openEmptyForm = () => navigation.navigate('PriceListItemForm');
  const openImport = () => navigation.navigate('Import', { importType: 'price-list-items' });

  const renderItem = ({ item }) => (
    <ListRow
      isCard
      title={item.name}
      subtitle={joinDetails(item.description, !item.taxable && t('financialDocs:lines.untaxed'))}
      trailing={<AppText isBold>{formatMoney(item.unitPrice)}</AppText>}
      onPress={() => navigation.navigate('PriceListItemForm', { itemId: item.id })}
    >
      {item.isPending && <PendingLabel />}
    </ListRow>
  );

  return (
    <WorkspaceScreen
      title={t('title')}
      actions={[{ icon: 'file-import-outline', label: t('imports:price-list-items.title'), onPress: openImport }]}
    >
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={filterByQuery(sortedItems, query, getPriceListItemSearchText)}
        query={query}
        renderItem={renderItem}
        emptyState={{
          icon: 'tag-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: { label: t('emptyAction'), onPress: openEmptyForm },
          secondaryAction: { label: t('imports:fromFile'), onPress: openImport },
        }}
      />
      <FloatingAddButton label={t('new')} onPress={openEmptyForm} />
    </WorkspaceScreen>
  );
}
