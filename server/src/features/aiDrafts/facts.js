// Records are read through their entities, so the model gets only what the asking member may see.
import { getDefaultReportPeriod, isFinancialDocType } from '@truckside/domain/aiDrafts';
import { getDateInZone } from '@truckside/domain/dates';
import { desc, eq, inArray, ne } from 'drizzle-orm';
import { getRecord, scopeToCompany, scopeToViewer } from '../../db/records.js';
import { clientEntity } from '../clients/entity.js';
import { workOrderLinks } from '../financialDocs/tables.js';
import { memberEntity } from '../members/entity.js';
import { getPeriodFigures } from '../reports/periodFigures.js';
import { getWorkedHours } from '../reports/workedHours.js';
import { requestEntity } from '../requests/entity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity, workOrderNoteEntity } from '../workOrders/entity.js';
import { selectRelevantItems } from './priceList.js';

const MAX_NOTE_COUNT = 20;
const MAX_DESCRIPTION_LENGTH = 120;
// A job's text rarely names the labor item that it needs.
const LABOR_TERMS = 'labor hour mano obra hora';

function truncateDescription(text) {
  return text.slice(0, MAX_DESCRIPTION_LENGTH).toWellFormed();
}

/** Returns `workOrderId`, and the ids of the work orders that share its estimate or invoice. */
async function listBilledWorkOrderIds(context, workOrderId) {
  const selectLinks = (column, condition) =>
    context.db
      .select({ id: column })
      .from(workOrderLinks)
      .where(scopeToCompany(context, workOrderLinks, condition));
  const financialDocIds = selectLinks(workOrderLinks.financialDocId, eq(workOrderLinks.workOrderId, workOrderId));
  const links = await selectLinks(workOrderLinks.workOrderId, inArray(workOrderLinks.financialDocId, financialDocIds));
  return [workOrderId, ...links.map((link) => link.id)];
}

async function listLatestNotes(context, entity, textField, workOrderIds) {
  const { table } = entity;
  const rows = await context.db
    .select({ text: table[textField] })
    .from(table)
    .where(scopeToViewer(context, entity, inArray(table.workOrderId, workOrderIds), ne(table[textField], '')))
    .orderBy(desc(table.createdAt))
    .limit(MAX_NOTE_COUNT);
  return rows.map((row) => row.text).reverse();
}

async function getWorkOrderFacts(context, { id, title, address, status, start, notes }, { docType, timeZone }) {
  const workOrderIds = docType === 'invoice' ? await listBilledWorkOrderIds(context, id) : [id];
  return {
    title,
    address,
    status,
    date: getDateInZone(start, timeZone),
    officeNotes: notes,
    workedHours: await getWorkedHours(context, inArray(timeEntries.workOrderId, workOrderIds)),
    crewNotes: [
      ...(await listLatestNotes(context, workOrderNoteEntity, 'text', workOrderIds)),
      ...(await listLatestNotes(context, timeEntryEntity, 'note', workOrderIds)),
    ],
  };
}

async function loadSources(context, { requestId, workOrderId, clientId }) {
  const getSource = (entity, id) => (id ? getRecord(context, entity, id) : undefined);
  const request = await getSource(requestEntity, requestId);
  const workOrder = await getSource(workOrderEntity, workOrderId);
  const client = await getSource(clientEntity, (workOrder ?? request)?.clientId ?? clientId);
  return { request, workOrder, client };
}

/** Returns the `facts` for the model, the price list `items` among them, and the `clientId` of the sources. */
export async function loadFacts(context, company, fields) {
  const { docType, prompt, existingLines } = fields;
  const { name, trades, city, currency, timeZone } = company;
  const { request, workOrder, client } = await loadSources(context, fields);
  const today = getDateInZone(context.now, timeZone);
  const facts = {
    today,
    company: { name, trades, city, currency },
    authorName: (await getRecord(context, memberEntity, context.member.id)).name,
    clientName: client?.name,
    clientRequest: request && { details: request.details, address: request.address },
    workOrder: workOrder && (await getWorkOrderFacts(context, workOrder, { docType, timeZone })),
  };

  if (docType === 'report') {
    const period = fields.period ?? getDefaultReportPeriod(today);
    facts.period = { ...period, ...(await getPeriodFigures(context, { ...period, timeZone })) };
  }
  if (!isFinancialDocType(docType)) return { facts, items: [], clientId: client?.id };

  const { title, officeNotes, crewNotes = [] } = facts.workOrder ?? {};
  const jobText = [LABOR_TERMS, prompt, request?.details, title, officeNotes, ...crewNotes].join(' ');
  const items = await selectRelevantItems(context, jobText);
  facts.priceList = items.map(({ taxable, ...item }) => ({
    ...item,
    description: truncateDescription(item.description),
  }));
  facts.existingLines = existingLines.map((line) => ({ desc: truncateDescription(line.desc), qty: line.qty }));
  return { facts, items, clientId: client?.id };
}
