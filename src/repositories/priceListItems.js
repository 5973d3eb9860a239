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

/** @param {import('@services/api/apiClient').ApiSchemas['PriceListItem']} item */
export function convertItemToLine({ name, description, unitPrice, taxable }) {
  return { desc: `${name}\n${description}`.trim(), qty: '1', unitPrice, taxable };
}
