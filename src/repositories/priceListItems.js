import { sortByKey } from '@utils/collections';
import { defineSearchText } from '@utils/search';
import { defineRecordMutations } from './recordMutations';

export const {
  types: priceListItemMutationTypes,
  createRecord: createPriceListItem,
  updateRecord: updatePriceListItem,
  deleteRecord: deletePriceListItem,
} = defineRecordMutations({
  entityName: 'priceListItems',
  path: '/price-list-items',
  contentFields: ['description', 'unitPrice'],
  getLabel: (item) => item.name,
});

export const getPriceListItemSearchText = defineSearchText((item) => [item.name, item.description]);

export function sortPriceListItems(items) {
  return sortByKey(items, getPriceListItemSearchText);
}
