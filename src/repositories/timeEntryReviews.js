import { sortByKey } from '@utils/collections';

export function selectTimeEntryReviews(reviews, status) {
  return sortByKey(
    reviews.filter((review) => review.status === status),
    (review) => review.startedAt,
  );
}

export function countOpenTimeEntryReviews(view) {
  return selectTimeEntryReviews(view.listRecords('timeEntryReviews'), 'open').length;
}

/** Returns the error code of the action that opened or reopened `review`. */
export function getRejectionCode({ actions, resolvedActionCount }) {
  return (actions[resolvedActionCount] ?? actions[0]).rejectionCode;
}

/** @param {'accept' | 'dismiss'} resolution */
export function resolveTimeEntryReview(workspace, review, resolution, changes = {}) {
  return workspace.sendOnlineRequest({
    method: 'POST',
    url: `/time-entry-reviews/${review.id}/${resolution}`,
    params: { expectedActionCount: review.actions.length },
    data: changes,
  });
}

export function reopenTimeEntryReview(workspace, reviewId) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/time-entry-reviews/${reviewId}/reopen` });
}
