import { expect, test } from 'vitest';
import { createCrew, createEmployee } from '../../../test/fixtures.js';
import { sendUpload } from '../../../test/mediaFixtures.js';
import { extractPageTexts } from '../../../test/pdfText.js';
import {
  addChecklistItems,
  addMaterial,
  buildSignature,
  CHECKED_AT,
  createValveItem,
} from '../../../test/proofOfWorkFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

async function getReportText(session, workOrder, language = 'en') {
  const bytes = await session.get(`/work-orders/${workOrder.id}/report?language=${language}`);
  return (await extractPageTexts(bytes)).join('\n');
}

test('the report says which checklist items are done', async () => {
  const { lead, workOrder } = await createCrew(createTestApp());
  const [item] = await addChecklistItems(lead, workOrder, ['Mow', 'Edge']);
  await lead.patch(`/checklist-items/${item.id}`, { checkedAt: CHECKED_AT });

  expect(await getReportText(lead, workOrder)).toMatch(/Mow\s+✓ Done\s+Edge\s+Not done/);
});

test('the report lists materials without prices', async () => {
  const { owner, workOrder } = await createCrew(createTestApp());
  await addMaterial(owner, workOrder, await createValveItem(owner));

  const text = await getReportText(owner, workOrder);

  expect(text).toMatch(/Zone valve\s+2/);
  expect(text).not.toContain('42.99');
});

test('the report has the signature that was signed last, whichever arrived last', async () => {
  const { lead, workOrder } = await createCrew(createTestApp());
  await lead.post('/signatures', buildSignature(workOrder));
  await lead.post('/signatures', buildSignature(workOrder, { signerName: 'Front desk', signedAt: CHECKED_AT }));

  expect(await getReportText(lead, workOrder, 'es')).toMatch(/Firma del cliente\s+Ana Muñoz/);
});

test('the report embeds each before and after photo', async () => {
  const { lead, workOrder } = await createCrew(createTestApp());
  for (const phase of ['before', 'after', 'after']) {
    await sendUpload(lead, { ownerType: 'workOrder', ownerId: workOrder.id, phase });
  }

  const bytes = await lead.get(`/work-orders/${workOrder.id}/report`);

  expect(bytes.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(3);
});

test('an employee outside the crew gets no report', async () => {
  const { owner, workOrder } = await createCrew(createTestApp());

  await expect(getReportText(await createEmployee(owner), workOrder)).rejects.toThrow('not_found');
});
