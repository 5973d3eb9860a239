import { getAllowedDocTypes } from '@truckside/domain/aiDrafts';
import { isAdmin } from '@truckside/domain/members';
import { executeMutation, findStoredMutation } from '../../db/executeMutation.js';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { loadAndRunDueTasks } from '../dueTasks/service.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { assertAiMessageAvailable, debitAiMessage } from '../plans/quota.js';
import { aiDraftEntity } from './entity.js';
import { loadFacts } from './facts.js';
import { convertReplyLine } from './priceList.js';
import { buildAiRequest } from './prompts.js';

export const listAiDrafts = defineListQuery({ entity: aiDraftEntity, sortField: 'createdAt', isDescending: true });

function assertCanDraft({ member, dependencies }, docType) {
  if (!getAllowedDocTypes(member).includes(docType)) {
    throw new ApiError(403, 'forbidden', `Role "${member.role}" may not draft docType "${docType}"`);
  }
  if (!dependencies.aiClient) throw new ApiError(503, 'ai_not_configured', 'AI_BASE_URL is not set');
}

/** A small model may repeat `existingLines` despite its instructions, which would bill them twice. */
function omitRepeatedLines(lines, existingLines) {
  return lines.filter(
    ({ desc, qty }) => !existingLines.some((line) => line.desc === desc && Number(line.qty) === Number(qty)),
  );
}

async function generateContent(context, company, fields) {
  const { facts, items, clientId } = await loadFacts(context, company, fields);
  const { title, text, lines = [] } = await context.dependencies.aiClient.requestReply(buildAiRequest(fields, facts));
  const draftedLines = lines.map((line) => convertReplyLine(line, items));
  return { clientId, title, output: text, lines: omitRepeatedLines(draftedLines, fields.existingLines) };
}

/** Calls the model without the company's lock, then debits one message in the transaction that saves the draft. */
export async function createAiDraft(context, fields) {
  const { member } = context;
  assertCanDraft(context, fields.docType);
  const storedMutation = await findStoredMutation(context);
  if (storedMutation) return getRecord(context, aiDraftEntity, storedMutation.result.id);

  await loadAndRunDueTasks(context);
  const company = await getCompany(context);
  assertAiMessageAvailable(company);
  const content = await generateContent(context, company, fields);

  return executeMutation(context, async (mutationContext) => {
    await debitAiMessage(mutationContext);
    const values = { ...fields, ...content, memberId: member.id, isAdminOnly: isAdmin(member) };
    return insertRecord(mutationContext, aiDraftEntity, values);
  });
}

export async function updateAiDraft(context, aiDraftId, changes) {
  await getRecord(context, aiDraftEntity, aiDraftId);
  if (changes.financialDocId) await getRecord(context, financialDocEntity, changes.financialDocId);
  return updateRecord(context, aiDraftEntity, aiDraftId, changes);
}

export async function deleteAiDraft(context, aiDraftId) {
  await getRecord(context, aiDraftEntity, aiDraftId);
  return softDeleteRecord(context, aiDraftEntity, aiDraftId);
}
