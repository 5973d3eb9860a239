import { randomUUID } from 'node:crypto';
import { createCalendarEvent, createTimeOffRequest } from '../calendarFixtures.js';
import { buildLine, createInvoice, createSentEstimate, createSentInvoice } from '../financialDocFixtures.js';
import {
  createAdmin,
  createClient,
  createClockActionSender,
  createEmployee,
  createOwner,
  createUser,
  createWorkOrder,
} from '../fixtures.js';
import { createJpeg, sendUpload } from '../mediaFixtures.js';
import { addShopTime, FIRST_PERIOD, runPayroll } from '../payrollFixtures.js';
import { buildPurchase } from '../planFixtures.js';
import { createPortalRequest, createVisitor, sendReview } from '../portalFixtures.js';
import { addChecklistItems, addMaterial, buildSignature } from '../proofOfWorkFixtures.js';
import { createDoneWorkOrder, createSeries } from '../seriesFixtures.js';
import { MARKERS } from './markers.js';

async function seedSessions(server) {
  const owner = await createOwner(server);
  await owner.post('/billing/purchases', buildPurchase('team_monthly'));
  return {
    owner,
    admin: await createAdmin(owner),
    lead: await createEmployee(owner),
    helper: await createEmployee(owner, { hourlyRate: MARKERS.hourlyRate }),
    offCrewEmployee: await createEmployee(owner),
    deactivatedAdmin: await createAdmin(owner),
    newUser: await createUser(server),
    anonymous: createVisitor(owner),
  };
}

async function seedWork({ owner, lead, helper, deactivatedAdmin }) {
  const client = await createClient(owner, { name: MARKERS.clientName, email: MARKERS.clientEmail });
  const fields = {
    clientId: client.id,
    leadId: lead.member.id,
    helperIds: [helper.member.id, deactivatedAdmin.member.id],
    address: MARKERS.workOrderAddress,
    notes: MARKERS.workOrderNotes,
    price: MARKERS.workOrderPrice,
  };
  const workOrder = await createWorkOrder(owner, fields);
  const priceListItem = await owner.post('/price-list-items', {
    name: 'Zone valve',
    description: MARKERS.priceListDescription,
    unitPrice: MARKERS.unitPrice,
  });
  await lead.post(`/work-orders/${workOrder.id}/notes`, { text: MARKERS.workOrderNotes });
  await lead.post('/signatures', buildSignature(workOrder));
  await lead.post('/messages', { threadId: 'company', text: MARKERS.companyMessage });
  return {
    client,
    workOrder,
    priceListItem,
    unusedClient: await createClient(owner, { phone: '503-555-0199' }),
    scheduledWorkOrder: await createWorkOrder(owner, { ...fields, helperIds: [] }),
    billedWorkOrder: await createDoneWorkOrder(owner, fields),
    doneWorkOrder: await createDoneWorkOrder(owner, fields),
    series: await createSeries(owner, { ...fields, helperIds: [], repeatUntil: '2027-03-22' }),
    checklistItem: (await addChecklistItems(owner, workOrder, ['Test the zones']))[0],
    checklistTemplate: await owner.post('/checklist-templates', { name: 'Spring', itemTexts: ['Open the valve'] }),
    material: await addMaterial(helper, workOrder, priceListItem),
    crewMessage: await lead.post('/messages', { threadId: workOrder.id, text: MARKERS.crewMessage }),
    pendingPhotoMessage: await lead.post('/messages', { threadId: workOrder.id, photoIds: [randomUUID()] }),
    calendarEvent: await createCalendarEvent(owner, { repeat: 'weekly' }),
  };
}

async function seedTimeAndPay({ owner, helper }, { workOrder, scheduledWorkOrder }) {
  const memberId = helper.member.id;
  const deductions = [{ name: MARKERS.deductionName, type: 'fixed', value: '5.00' }];
  await owner.patch(`/pay-profiles/${memberId}`, { deductions });
  await addShopTime(owner, memberId, '2027-02-16', 2);
  await addShopTime(owner, memberId, '2027-02-23', 2);
  const [paycheck] = await runPayroll(owner, FIRST_PERIOD);

  const sendClockAction = createClockActionSender(helper, workOrder.id);
  await sendClockAction('clock_in', '08:00');
  const { body: timeEntry } = await sendClockAction('clock_out', '10:00', { note: MARKERS.timeEntryNote });
  const timeEntryReview = { id: randomUUID() };
  const sendRejectedAction = createClockActionSender(helper, scheduledWorkOrder.id, timeEntryReview.id);
  await sendRejectedAction('clock_in', '11:00');
  await sendRejectedAction('clock_out', '12:00');
  const dismissedReviewId = randomUUID();
  await createClockActionSender(helper, scheduledWorkOrder.id, dismissedReviewId)('clock_in', '12:30');
  const timeOff = await createTimeOffRequest(helper, {
    start: '2027-03-08',
    end: '2027-03-09',
    reason: MARKERS.timeOffReason,
  });

  return {
    paycheck,
    timeEntry,
    timeEntryReview,
    dismissedReview: await owner.post(`/time-entry-reviews/${dismissedReviewId}/dismiss`),
    payAdjustment: await owner.post('/pay-adjustments', {
      memberId,
      amount: '10.00',
      reason: MARKERS.adjustmentReason,
    }),
    timeOffRequest: await createTimeOffRequest(helper, { reason: MARKERS.timeOffReason }),
    approvedTimeOff: await owner.post(`/time-off-requests/${timeOff.id}/approve`),
  };
}

async function seedOffice({ owner, helper }, { client, billedWorkOrder }) {
  const sentFields = { clientId: client.id, lines: [buildLine(MARKERS.sentTotal)] };
  const { id: invoiceId } = await createSentInvoice(owner, { ...sentFields, workOrderIds: [billedWorkOrder.id] });
  const { body: review } = await sendReview(owner, { text: MARKERS.hiddenReviewText });
  return {
    privateDocument: await owner.post('/documents', { name: MARKERS.privateDocumentName }),
    sharedDocument: await owner.post('/documents', { name: 'Handbook', sharedWithCrew: true }),
    hiddenReview: await owner.patch(`/reviews/${review.id}`, { hidden: true }),
    request: await createPortalRequest(owner, { details: MARKERS.requestDetails }),
    officeRequest: await owner.post('/requests', { clientId: client.id, details: MARKERS.requestDetails }),
    draftInvoice: await createInvoice(owner, { clientId: client.id, lines: [buildLine(MARKERS.unitPrice)] }),
    sentInvoice: await owner.post(`/financial-docs/${invoiceId}/payments`, { amount: '10.00' }),
    sentEstimate: await createSentEstimate(owner, sentFields),
    invite: await owner.post('/members', { name: 'Noor Haddad' }),
    helperAiDraft: await helper.post('/ai/draft', { docType: 'office_note', prompt: MARKERS.aiPrompt }),
    ownerAiDraft: await owner.post('/ai/draft', { docType: 'office_note', prompt: 'New gate code 4417' }),
  };
}

async function seedMedia({ owner, lead, helper }, records) {
  const uploadFile = async (session, ownerType, { id }) => (await sendUpload(session, { ownerType, ownerId: id })).body;
  return {
    workOrder: await uploadFile(helper, 'workOrder', records.workOrder),
    timeEntry: await uploadFile(helper, 'timeEntry', records.timeEntry),
    message: await uploadFile(lead, 'message', records.crewMessage),
    request: await uploadFile(owner, 'request', records.request),
    companyLogo: await uploadFile(owner, 'companyLogo', owner.company),
    privateDocument: await uploadFile(owner, 'document', records.privateDocument),
    sharedDocument: await uploadFile(owner, 'document', records.sharedDocument),
  };
}

/** Creates a company with a member in each role and a record of each kind. Returns the records and `sessions`. */
export async function seedCompany(server) {
  const sessions = await seedSessions(server);
  const work = await seedWork(sessions);
  const records = { ...work, ...(await seedTimeAndPay(sessions, work)), ...(await seedOffice(sessions, work)) };
  await sessions.owner.patch(`/members/${sessions.deactivatedAdmin.member.id}`, { active: false });
  return {
    ...records,
    mediaRecords: await seedMedia(sessions, records),
    sessions,
    company: sessions.owner.company,
    ownerSyncPage: await sessions.owner.get('/sync'),
    jpegBytes: await createJpeg(),
  };
}
