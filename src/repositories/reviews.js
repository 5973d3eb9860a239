export const reviewMutationTypes = {
  'reviews.update': {
    titleKey: 'portalSettings:reviews.mutation',
    buildRequest: ({ recordId, payload }) => ({ method: 'PATCH', url: `/reviews/${recordId}`, data: payload }),
    apply: (draft, { recordId, payload }) => draft.patchRecord('reviews', recordId, payload),
  },
};

export function setReviewHidden(workspace, review, hidden) {
  return workspace.enqueueMutation({
    type: 'reviews.update',
    recordId: review.id,
    payload: { hidden },
    label: review.authorName,
  });
}
