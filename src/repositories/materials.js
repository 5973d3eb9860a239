import { normalizeSearchText } from '@truckside/domain/search';
import { defineRecordMutations } from './recordMutations';

export const {
  types: materialMutationTypes,
  createRecord: createMaterial,
  updateRecord: updateMaterial,
  deleteRecord: deleteMaterial,
} = defineRecordMutations({
  entityName: 'materials',
  path: '/materials',
  contentFields: ['qty'],
  getLabel: (material) => material.name,
});

/** An invoice line holds no material id, so it is matched by its description. */
export function isMaterialOnInvoice(materialName, invoice) {
  return invoice.lines.some(({ desc }) => normalizeSearchText(desc).includes(normalizeSearchText(materialName)));
}
