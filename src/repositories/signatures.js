export const signatureMutationTypes = {
  'signatures.create': {
    titleKey: 'signatures:title',
    contentFields: ['signerName'],
    buildRequest: ({ recordId, payload }) => ({
      method: 'POST',
      url: '/signatures',
      data: { ...payload, id: recordId },
    }),
    apply: (draft, { recordId, payload }) => draft.insertRecord('signatures', { ...payload, id: recordId }),
  },
};

export function addSignature(workspace, workOrder, { signerName, path }) {
  return workspace.enqueueMutation({
    type: 'signatures.create',
    recordId: workspace.services.createId(),
    payload: { workOrderId: workOrder.id, signerName, path, signedAt: new Date().toISOString() },
    label: workOrder.title,
  });
}
