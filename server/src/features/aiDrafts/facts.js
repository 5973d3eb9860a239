// Records are read through their entities, so the model gets only what the asking member may see.
import { getDefaultReportPeriod, isFinancialDocType } from '@truckside/domain/aiDrafts';
import { getDateInZone } from '@truckside/domain/dates';
import { desc, eq, inArray, ne, sum } from 'drizzle-orm';
import { getRecord, scopeToCompany, scopeToViewer } from '../../db/records.js';
import { clientEntity } from '../clients/entity.js';
import { workOrderLinks } from '../financialDocs/tables.js';
import { materialEntity } from '../materials/entity.js';
import { materials } from '../materials/tables.js';
import { memberEntity } from '../members/entity.js';
import { getPeriodFigures } from '../reports/periodFigures.js';
import { getWorkedHours } from '../reports/workedHours.js';
import { requestEntity } from '../requests/entity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity, workOrderNoteEntity } from '../workOrders/entity.js';
import { MAX_FACT_LENGTHS, truncateList, truncateText } from './factLimits.js';
import { selectRelevantItems } from './priceList.js';

const MAX_NOTE_COUNT = 20;
// A job's text rarely names the labor item that it needs.
const LABOR_TERMS = 'labor hour mano obra hora';

function truncateMemberHours(workedHours) {
  return { ...workedHours, byMember: truncateList(workedHours.byMember, MAX_FACT_LENGTHS.memberHours) };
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
  const notes = rows.map((row) => truncateText(row.text, MAX_FACT_LENGTHS.crewNote));
  return truncateList(notes, MAX_FACT_LENGTHS.crewNotes).reverse();
}

async function listMaterials(context, workOrderIds) {
  const rows = await context.db
    .select({ name: materials.name, qty: sum(materials.qty) })
    .from(materials)
    .where(scopeToViewer(context, materialEntity, inArray(materials.workOrderId, workOrderIds)))
    .groupBy(materials.name)
    .orderBy(materials.name);
  return truncateList(rows, MAX_FACT_LENGTHS.materials);
}

async function getWorkOrderFacts(context, { id, title, address, status, start, notes }, { docType, timeZone }) {
  const workOrderIds = docType === 'invoice' ? await listBilledWorkOrderIds(context, id) : [id];
  return {
    title,
    address,
    status,
    date: getDateInZone(start, timeZone),
    officeNotes: truncateText(notes, MAX_FACT_LENGTHS.officeNotes),
    workedHours: truncateMemberHours(await getWorkedHours(context, inArray(timeEntries.workOrderId, workOrderIds))),
    materials: await listMaterials(context, workOrderIds),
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

function getJobText(prompt, { clientRequest, workOrder }) {
  const workOrderTexts = workOrder
    ? [workOrder.title, workOrder.officeNotes, ...workOrder.crewNotes, ...workOrder.materials.map(({ name }) => name)]
    : [];
  return [LABOR_TERMS, prompt, clientRequest?.details, ...workOrderTexts].join(' ');
}

function getLineFacts(items, existingLines) {
  const truncateDescription = (text) => truncateText(text, MAX_FACT_LENGTHS.description);
  const itemFacts = items.map(({ taxable, ...item }) => ({
    ...item,
    description: truncateDescription(item.description),
  }));
  const lineFacts = existingLines.map((line) => ({ desc: truncateDescription(line.desc), qty: line.qty }));
  return {
    priceList: truncateList(itemFacts, MAX_FACT_LENGTHS.priceList),
    existingLines: truncateList(lineFacts, MAX_FACT_LENGTHS.existingLines),
  };
}

/** Returns the `facts` for the model, the price list `items` among them, and the `clientId` of the sources. */
export async function loadFacts(context, company, fields) {
  const { docType, prompt, existingLines } = fields;
  const { name, trades, city, currency, timeZone } = company;
  const { request, workOrder, client } = await loadSources(context, fields);
  const today = getDateInZone(context.now, timeZone);
  const facts = {
    today,
    company: { name, trades: truncateList(trades, MAX_FACT_LENGTHS.trades), city, currency },
    authorName: (await getRecord(context, memberEntity, context.member.id)).name,
    clientName: client?.name,
    clientRequest: request && {
      details: truncateText(request.details, MAX_FACT_LENGTHS.requestDetails),
      address: request.address,
    },
    workOrder: workOrder && (await getWorkOrderFacts(context, workOrder, { docType, timeZone })),
  };

  if (docType === 'report') {
    const period = fields.period ?? getDefaultReportPeriod(today);
    const figures = await getPeriodFigures(context, { ...period, timeZone });
    facts.period = { ...period, ...figures, workedHours: truncateMemberHours(figures.workedHours) };
  }
  if (!isFinancialDocType(docType)) return { facts, items: [], clientId: client?.id };

  const items = await selectRelevantItems(context, getJobText(prompt, facts));
  const lineFacts = getLineFacts(items, existingLines);
  return { facts: { ...facts, ...lineFacts }, items: items.slice(0, lineFacts.priceList.length), clientId: client?.id };
}
