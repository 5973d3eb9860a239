import { sortByText } from '@utils/search';
import { defineRecordMutations } from './recordMutations';

const itemMutations = defineRecordMutations({
  entityName: 'checklistItems',
  path: '/checklist-items',
  namespace: 'checklists',
  getLabel: (item) => item.text,
});

const templateMutations = defineRecordMutations({
  entityName: 'checklistTemplates',
  path: '/checklist-templates',
  namespace: 'checklists',
  contentFields: ['itemTexts'],
  getLabel: (template) => template.name,
});

export const { deleteRecord: deleteChecklistItem } = itemMutations;
export const {
  createRecord: createChecklistTemplate,
  updateRecord: updateChecklistTemplate,
  deleteRecord: deleteChecklistTemplate,
} = templateMutations;

function applyAddedItems(draft, { payload: { workOrderId, items } }) {
  const existingItems = draft.listRecords('checklistItems').filter((item) => item.workOrderId === workOrderId);
  const firstPosition = Math.max(-1, ...existingItems.map((item) => item.position)) + 1;
  for (const [index, item] of items.entries()) {
    const position = firstPosition + index;
    draft.insertRecord('checklistItems', { ...item, workOrderId, position, checkedAt: null, checkedBy: null });
  }
}

export const checklistMutationTypes = {
  ...templateMutations.types,
  ...itemMutations.types,
  'checklistItems.create': {
    titleKey: 'checklists:mutations.addItems',
    listContent: ({ items }) => items.map((item) => item.text),
    buildRequest: ({ payload }) => ({ method: 'POST', url: '/checklist-items', data: payload }),
    apply: applyAddedItems,
  },
  'checklistItems.update': {
    ...itemMutations.types['checklistItems.update'],
    apply: (draft, { recordId, payload: { checkedAt } }) =>
      draft.patchRecord('checklistItems', recordId, { checkedAt, checkedBy: checkedAt && draft.memberId }),
  },
};

export function addChecklistItems(workspace, workOrder, texts) {
  const items = texts.map((text) => ({ id: workspace.services.createId(), text }));
  return workspace.enqueueMutation({
    type: 'checklistItems.create',
    recordId: items[0].id,
    payload: { workOrderId: workOrder.id, items },
    label: workOrder.title,
  });
}

export function toggleChecklistItem(workspace, item) {
  return itemMutations.updateRecord(workspace, item, { checkedAt: item.checkedAt ? null : new Date().toISOString() });
}

export function getChecklistProgress(items) {
  const checkedCount = items.filter((item) => item.checkedAt).length;
  return { checkedCount, itemCount: items.length, uncheckedCount: items.length - checkedCount };
}

export function sortChecklistTemplates(templates) {
  return sortByText(templates, (template) => template.name);
}
