import { isAdmin } from '@truckside/domain/members';
import { TIME_OFF_TRANSITIONS } from '@truckside/domain/timeOff';
import { sortByKey } from '@utils/collections';
import { defineRecordMutations } from './recordMutations';

const ENTITY_NAME = 'timeOffRequests';

const recordMutations = defineRecordMutations({
  entityName: ENTITY_NAME,
  path: '/time-off-requests',
  namespace: 'timeOff',
  contentFields: ['reason'],
  getLabel: () => '',
});

export const {
  createRecord: createTimeOffRequest,
  updateRecord: updateTimeOffRequest,
  deleteRecord: deleteTimeOffRequest,
} = recordMutations;

function defineTransition(transition) {
  return {
    titleKey: `timeOff:transitions.${transition}.done`,
    buildRequest: ({ recordId, payload }) => ({
      method: 'POST',
      url: `/time-off-requests/${recordId}/${transition}`,
      params: payload,
    }),
    apply: (draft, { recordId }) =>
      draft.patchRecord(ENTITY_NAME, recordId, { status: TIME_OFF_TRANSITIONS[transition] }),
  };
}

export const timeOffMutationTypes = {
  ...recordMutations.types,
  'timeOffRequests.create': {
    ...recordMutations.types['timeOffRequests.create'],
    apply: (draft, { recordId, payload }) =>
      draft.insertRecord(ENTITY_NAME, { ...payload, id: recordId, memberId: draft.memberId, status: 'pending' }),
  },
  'timeOffRequests.approve': defineTransition('approve'),
  'timeOffRequests.reject': defineTransition('reject'),
  'timeOffRequests.reopen': defineTransition('reopen'),
};

/** @param {'approve' | 'reject' | 'reopen'} transition */
export function transitionTimeOffRequest(workspace, request, transition) {
  return workspace.enqueueMutation({
    type: `timeOffRequests.${transition}`,
    recordId: request.id,
    payload: { expectedStart: request.start, expectedEnd: request.end },
    label: workspace.view.getRecord('members', request.memberId)?.name,
  });
}

/** Returns the approved requests that include a date from `firstDate` to `lastDate`. */
export function selectApprovedTimeOff(requests, firstDate, lastDate) {
  return requests.filter(({ status, start, end }) => status === 'approved' && start <= lastDate && end >= firstDate);
}

/** Orders the current and upcoming requests soonest first, and after them the past ones latest first. */
export function sortTimeOffRequests(requests, today) {
  const sortedRequests = sortByKey(requests, (request) => request.start + request.id);
  return [
    ...sortedRequests.filter((request) => request.end >= today),
    ...sortedRequests.filter((request) => request.end < today).reverse(),
  ];
}

/** Counts the requests that wait for an answer from `member`. */
export function countUnansweredTimeOffRequests(view, member) {
  if (!isAdmin(member)) return 0;
  return view.listRecords(ENTITY_NAME).filter((request) => request.status === 'pending').length;
}
