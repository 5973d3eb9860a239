// The stand-in for a model. It fills English templates from the facts, so the same input gives the same draft.
import { getSearchTerms } from '@truckside/domain/search';
import { createFormatter } from '../src/formatter.js';

const MAX_TITLE_WORD_COUNT = 6;
const MAX_EXCERPT_LENGTH = 5_000;
const UNLISTED_LINE = { itemNumber: null, desc: 'Materials and supplies', qty: 1, unitPrice: 45 };

function buildTitle(text) {
  return (
    text
      .match(/[\p{L}\d'-]{1,25}/gu)
      ?.slice(0, MAX_TITLE_WORD_COUNT)
      .join(' ') ?? 'Draft'
  );
}

function buildLines(jobText, { priceList, existingLines, workOrder }) {
  const isLabor = (item) => /labor/i.test(item.name);
  const isMentioned = (item) => jobText.toLowerCase().includes(getSearchTerms(item.name).at(-1));
  const listedLines = priceList
    .filter((item) => isLabor(item) || isMentioned(item))
    .map((item) => ({
      itemNumber: item.itemNumber,
      unitPrice: Number(item.unitPrice),
      desc: item.name,
      qty: (isLabor(item) && Number(workOrder?.workedHours.total)) || 1,
    }));
  return [...listedLines, UNLISTED_LINE].filter(
    ({ desc }) => !existingLines.some((line) => line.desc.startsWith(desc)),
  );
}

function buildReportText({ period, company }) {
  const { firstDate, lastDate, completedWorkOrderCount, workedHours, issuedInvoices, receivedPayments } = period;
  const { formatDate, formatMoney } = createFormatter('en', { ...company, country: 'US' });
  const lines = [
    `From ${formatDate(firstDate)} to ${formatDate(lastDate)}\n`,
    `Jobs completed: ${completedWorkOrderCount}`,
    `Hours worked: ${workedHours.total}`,
    ...workedHours.byMember.map(({ name, hours }) => `- ${name}: ${hours}`),
    issuedInvoices && `Invoiced: ${formatMoney(issuedInvoices.amount)}`,
    receivedPayments && `Collected: ${formatMoney(receivedPayments.amount)}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function buildReply({ docType, prompt, facts }) {
  const { authorName, clientName = '[client name]', clientRequest, company, workOrder } = facts;
  const jobText = [workOrder?.title, prompt, clientRequest?.details, ...(workOrder?.crewNotes ?? [])]
    .filter(Boolean)
    .join('\n')
    .slice(0, MAX_EXCERPT_LENGTH)
    .toWellFormed();
  const title = workOrder?.title ?? buildTitle(jobText.split(/[.\n]/)[0]);

  if (docType === 'report') return { title: 'Work report', text: buildReportText(facts) };
  if (docType === 'office_note') return { title, text: `${jobText}\n\nNoted by ${authorName}` };
  if (docType === 'client_letter') {
    return { title, text: `Dear ${clientName},\n\n${jobText}\n\nSincerely,\n${authorName}\n${company.name}` };
  }
  return { title, text: `Thank you for choosing ${company.name}.`, lines: buildLines(jobText, facts) };
}

/** @type {import('../src/adapters/aiClient.js').AiClient} */
export const templateAiClient = {
  requestReply: async ({ input, replySchema }) => replySchema.parse(buildReply(input)),
};
