import { buildSignature, CHECKED_AT } from '../../proofOfWorkFixtures.js';
import { buildMorningInterval } from '../../seriesFixtures.js';
import { ADMINS, CREW_AND_ADMINS, HELPER_AND_ADMINS, LEAD_AND_ADMINS, MEMBERS } from '../callers.js';
import { NEW_ID } from '../operations.js';

const fromDate = '2027-03-08';
const interval = buildMorningInterval(fromDate);

function buildWorkOrderCases({
  sessions,
  client,
  officeRequest,
  workOrder,
  scheduledWorkOrder,
  doneWorkOrder,
  series,
}) {
  const assignment = { ...interval, leadId: sessions.lead.member.id, helperIds: [sessions.helper.member.id] };
  const fields = { ...assignment, title: 'Aeration', clientId: client.id };
  return {
    listWorkOrders: { callers: CREW_AND_ADMINS, query: { clientId: client.id, memberId: assignment.leadId } },
    createWorkOrder: {
      callers: ADMINS,
      body: { ...fields, requestId: officeRequest.id },
      refusalCodes: ['member_unavailable'],
    },
    dispatchWorkOrders: {
      callers: ADMINS,
      body: { items: [{ ...assignment, id: workOrder.id }] },
      refusalCodes: ['member_unavailable'],
    },
    getWorkOrder: { callers: CREW_AND_ADMINS, params: workOrder },
    updateWorkOrder: { callers: ADMINS, params: workOrder, body: fields, refusalCodes: ['member_unavailable'] },
    deleteWorkOrder: { callers: ADMINS, params: scheduledWorkOrder },
    completeWorkOrder: { callers: LEAD_AND_ADMINS, params: workOrder },
    cancelWorkOrder: { callers: ADMINS, params: workOrder },
    reopenWorkOrder: { callers: ADMINS, params: doneWorkOrder },
    createWorkOrderSeries: { callers: ADMINS, body: { workOrderId: scheduledWorkOrder.id, repeat: 'monthly' } },
    getWorkOrderSeries: { callers: ADMINS, params: series },
    updateWorkOrderSeries: {
      callers: ADMINS,
      params: series,
      body: { ...fields, fromDate },
      refusalCodes: ['member_unavailable'],
    },
    replaceWorkOrderSeriesChecklist: { callers: ADMINS, params: series, body: { fromDate, checklistTexts: ['Edge'] } },
    pauseWorkOrderSeries: { callers: ADMINS, params: series, body: { fromDate } },
    resumeWorkOrderSeries: { callers: ADMINS, params: series, body: { fromDate } },
    transitionWorkOrderSeriesList: { callers: ADMINS, body: { operation: 'pause', seriesIds: [series.id], fromDate } },
    reassignWorkOrderSeriesList: {
      callers: ADMINS,
      body: { items: [{ id: series.id, fromDate, leadId: assignment.leadId, helperIds: assignment.helperIds }] },
      refusalCodes: ['member_unavailable'],
    },
    endWorkOrderSeries: { callers: ADMINS, params: series, body: { fromDate } },
  };
}

function buildJobSiteCases({ workOrder, checklistItem, checklistTemplate, material, priceListItem, crewMessage }) {
  const workOrderId = workOrder.id;
  return {
    listWorkOrderNotes: { callers: CREW_AND_ADMINS, params: workOrder },
    addWorkOrderNote: { callers: CREW_AND_ADMINS, params: workOrder, body: { text: 'Dog in the yard' } },
    listChecklistItems: { callers: CREW_AND_ADMINS, query: { workOrderId } },
    addChecklistItems: {
      callers: LEAD_AND_ADMINS,
      body: { workOrderId, items: [{ id: NEW_ID, text: 'Close the gate' }] },
    },
    updateChecklistItem: { callers: CREW_AND_ADMINS, params: checklistItem, body: { checkedAt: CHECKED_AT } },
    deleteChecklistItem: { callers: LEAD_AND_ADMINS, params: checklistItem },
    listChecklistTemplates: { callers: MEMBERS },
    createChecklistTemplate: { callers: ADMINS, body: { name: 'Autumn', itemTexts: ['Drain the lines'] } },
    updateChecklistTemplate: { callers: ADMINS, params: checklistTemplate, body: { name: 'Autumn' } },
    deleteChecklistTemplate: { callers: ADMINS, params: checklistTemplate },
    listMaterials: { callers: CREW_AND_ADMINS, query: { workOrderId } },
    createMaterial: { callers: CREW_AND_ADMINS, body: { workOrderId, priceListItemId: priceListItem.id, qty: '1' } },
    updateMaterial: { callers: CREW_AND_ADMINS, params: material, body: { qty: '3' } },
    deleteMaterial: { callers: CREW_AND_ADMINS, params: material },
    listSignatures: { callers: CREW_AND_ADMINS, query: { workOrderId } },
    createSignature: { callers: LEAD_AND_ADMINS, body: buildSignature(workOrder) },
    downloadJobReport: { callers: CREW_AND_ADMINS, params: workOrder },
    listMessages: { callers: CREW_AND_ADMINS, query: { threadId: workOrderId } },
    sendMessage: [
      { callers: CREW_AND_ADMINS, body: { threadId: workOrderId, text: 'On my way' } },
      {
        callers: ['lead', 'foreignOwner'],
        body: { id: crewMessage.id, threadId: 'company', text: 'Resent' },
        refusalCodes: ['id_in_use'],
      },
    ],
    saveReadMarker: { callers: CREW_AND_ADMINS, body: { threadId: workOrderId, lastReadSequence: 1 } },
  };
}

function buildMediaCases({ mediaRecords, pendingPhotoMessage, jpegBytes }) {
  const rules = [
    {
      record: mediaRecords.workOrder,
      readers: CREW_AND_ADMINS,
      uploaders: CREW_AND_ADMINS,
      deleters: HELPER_AND_ADMINS,
    },
    {
      record: mediaRecords.timeEntry,
      readers: HELPER_AND_ADMINS,
      uploaders: HELPER_AND_ADMINS,
      deleters: HELPER_AND_ADMINS,
    },
    { record: mediaRecords.message, readers: CREW_AND_ADMINS, uploaders: ['lead'], deleters: LEAD_AND_ADMINS },
    { record: mediaRecords.request, readers: ADMINS, uploaders: ADMINS, deleters: ADMINS },
    { record: mediaRecords.companyLogo, readers: MEMBERS, uploaders: ADMINS, deleters: ADMINS },
    { record: mediaRecords.privateDocument, readers: ADMINS, deleters: ADMINS },
    { record: mediaRecords.sharedDocument, readers: MEMBERS, deleters: ADMINS },
  ];
  const getOwnerFields = ({ ownerType, ownerId }) => ({ ownerType, ownerId });
  return {
    listMedia: rules.map(({ record, readers }) => ({ callers: readers, query: getOwnerFields(record) })),
    downloadMedia: rules.map(({ record, readers }) => ({ callers: readers, params: record })),
    moveMedia: { callers: CREW_AND_ADMINS, params: mediaRecords.workOrder, body: { phase: 'after' } },
    deleteMedia: [
      ...rules.map(({ record, deleters }) => ({ callers: deleters, params: record })),
      { callers: ['lead'], params: { id: NEW_ID }, query: { messageId: pendingPhotoMessage.id } },
    ],
    uploadMedia: rules
      .filter(({ uploaders }) => uploaders)
      .map(({ record, uploaders }) => ({ callers: uploaders, body: { ...getOwnerFields(record), file: jpegBytes } })),
  };
}

function buildCalendarCases({ sessions, calendarEvent }) {
  const change = {
    callers: ADMINS,
    body: { ...interval, title: 'Training', memberIds: [sessions.helper.member.id] },
    refusalCodes: ['invalid_input'],
  };
  const occurrence = { params: { id: calendarEvent.id, date: fromDate }, query: { scope: 'following' } };
  return {
    listCalendarEvents: { callers: MEMBERS },
    createCalendarEvent: change,
    getCalendarEvent: { callers: MEMBERS, params: calendarEvent },
    updateCalendarEvent: { ...change, params: calendarEvent },
    deleteCalendarEvent: { callers: ADMINS, params: calendarEvent },
    updateOccurrences: { ...change, ...occurrence },
    deleteOccurrences: { callers: ADMINS, ...occurrence },
  };
}

export function buildWorkCases(seed) {
  return {
    ...buildWorkOrderCases(seed),
    ...buildJobSiteCases(seed),
    ...buildMediaCases(seed),
    ...buildCalendarCases(seed),
  };
}
