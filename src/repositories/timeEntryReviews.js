import { sortByKey } from '@utils/collections';

export function selectOpenReviews(reviews) {
  return sortByKey(
    reviews.filter((review) => review.status === 'open'),
    (review) => review.startedAt,
  );
}

export function countOpenReviews(view) {
  return selectOpenReviews([...view.getRecords('timeEntryReviews').values()]).length;
}

/** Returns the error code of the action that opened or reopened `review`. */
export function getRejectionCode({ actions, resolvedActionCount }) {
  return (actions[resolvedActionCount] ?? actions[0]).rejectionCode;
}

/** @param {'accept' | 'dismiss'} resolution */
export function resolveReview(workspace, review, resolution, changes = {}) {
  return workspace.sendOnlineRequest({
    method: 'POST',
    url: `/time-entry-reviews/${review.id}/${resolution}`,
    params: { expectedActionCount: review.actions.length },
    data: changes,
  });
}
