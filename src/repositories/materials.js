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
