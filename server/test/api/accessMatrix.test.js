import { describe, expect, onTestFinished, test } from 'vitest';
import { EVERYONE } from './callers.js';
import { buildOperationCases } from './cases/index.js';
import { findLeakedMarkers, getMarkers, readResponseText } from './markers.js';
import { getValue, listRequestFields, operations, replaceValue, sendOperation } from './operations.js';
import { listPageRows } from './pageRows.js';
import { createSeededServer } from './seededServer.js';

const CASES_DIRECTORY = 'server/test/api/cases/';
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
// Revisions, and ids that the caller generates, need not name a stored record.
const NON_REFERENCE_PATTERN = /^body\.(id|timeEntryId|photoIds\.0)$|revisionId|idempotencyKey/i;

const { seeds, restoreSnapshot, getChecksums } = await createSeededServer({ companyCount: 2 });
const [seed, foreignSeed] = seeds;
const sessions = { ...seed.sessions, foreignOwner: foreignSeed.sessions.owner };
const cases = buildOperationCases(seed);
const foreignCases = buildOperationCases(foreignSeed);
const initialChecksums = await getChecksums(seed.company.id);
const recordsText = JSON.stringify([seed.ownerSyncPage, seed.helperAiDraft, seed.sentInvoice, seed.sentEstimate]);
const companyIds = new Set(recordsText.match(UUID_PATTERN));

const rows = operations.flatMap((operation) =>
  (cases[operation.operationId] ?? []).map((request, index) => ({
    name: `${operation.operationId}[${index}]`,
    operation,
    request,
    foreignRequest: foreignCases[operation.operationId][index],
  })),
);

function listIdPaths(operation) {
  return listRequestFields(operation)
    .filter(({ schema }) => schema.format === 'uuid')
    .map(({ keyPath }) => keyPath);
}

const isReferencePath = (keyPath) => !NON_REFERENCE_PATTERN.test(keyPath.join('.'));

function listCompanyIdPaths({ operation, request }) {
  return listIdPaths(operation).filter((keyPath) => companyIds.has(getValue(request, keyPath)));
}

/** A list or a bulk edit refuses with an empty result. Any other failure is returned as text. */
function getOutcome({ status, body }, { refusalCodes = [] }) {
  if (status < 400) return (body.items ?? body.updatedIds)?.length === 0 ? 'refused' : 'allowed';
  const isRefusal = [401, 403, 404].includes(status) || refusalCodes.includes(body.error?.code);
  return isRefusal ? 'refused' : `${status} ${body.error?.code}`;
}

function isAllowed(row, callerName) {
  // A request without ids acts on the caller's own company.
  const actsAsOwner = callerName === 'foreignOwner' && listCompanyIdPaths(row).length === 0;
  return row.request.callers.includes(actsAsOwner ? 'owner' : callerName);
}

function findLeaks(row, callerName, text) {
  const { request } = row;
  if (callerName !== 'foreignOwner' || request.callers.includes('anonymous')) {
    return findLeakedMarkers(seed, callerName, text, request.revealedMarkers);
  }
  // Both companies hold the same markers, so ids identify a leak.
  const sentIds = listCompanyIdPaths(row).map((keyPath) => getValue(request, keyPath));
  return (text.match(UUID_PATTERN) ?? []).filter((id) => companyIds.has(id) && !sentIds.includes(id));
}

async function expectOutcome(row, callerName, expectedOutcome) {
  const response = await sendOperation(sessions[callerName], row.operation, row.request);

  expect.soft(getOutcome(response, row.request), `outcome for ${callerName}`).toBe(expectedOutcome);
  expect.soft(findLeaks(row, callerName, await readResponseText(response)), `leaks to ${callerName}`).toEqual([]);
}

async function listChangedTables() {
  const checksums = await getChecksums(seed.company.id);
  return Object.keys(checksums).filter((tableName) => checksums[tableName] !== initialChecksums[tableName]);
}

describe('the cases', () => {
  test('cover every operation in openapi.json', () => {
    const missingIds = operations.map(({ operationId }) => operationId).filter((operationId) => !cases[operationId]);

    expect(missingIds, `Add \`operationId: { callers, params, query, body }\` to a file in ${CASES_DIRECTORY}`).toEqual(
      [],
    );
  });

  test('name no other operation', () => {
    expect(operations.map(({ operationId }) => operationId)).toEqual(expect.arrayContaining(Object.keys(cases)));
  });

  test('set every field that refers to a record', () => {
    const missingFields = operations.flatMap((operation) =>
      listIdPaths(operation)
        .filter(
          (keyPath) =>
            isReferencePath(keyPath) && !cases[operation.operationId]?.some((request) => getValue(request, keyPath)),
        )
        .map((keyPath) => `${operation.operationId} ${keyPath.join('.')}`),
    );

    expect(missingFields, `Set each field in one of its operation's cases in ${CASES_DIRECTORY}`).toEqual([]);
  });

  test('run on a company that holds every marker', () => {
    const expectedNames = Object.keys(getMarkers(seed)).filter((name) => name !== 'sessionToken');

    expect(findLeakedMarkers(seed, 'anonymous', recordsText)).toEqual(expectedNames);
  });
});

describe.each(rows)('$name', (row) => {
  const { operation, request, foreignRequest } = row;
  const isWrite = operation.method !== 'GET';
  const allowedCallers = EVERYONE.filter((callerName) => isAllowed(row, callerName));
  const refusedCallers = EVERYONE.filter((callerName) => !isAllowed(row, callerName));

  test('serves its callers only what each may see', async () => {
    for (const callerName of allowedCallers) {
      await expectOutcome(row, callerName, 'allowed');
      if (isWrite) await restoreSnapshot();
    }
  });

  if (refusedCallers.length > 0) {
    test('refuses every other caller, and changes nothing', async () => {
      await Promise.all(refusedCallers.map((callerName) => expectOutcome(row, callerName, 'refused')));
      const changedTables = await listChangedTables();
      if (changedTables.length > 0) await restoreSnapshot();

      expect(changedTables.toSorted()).toEqual(request.refusalTables?.toSorted() ?? []);
    });
  }

  for (const keyPath of listCompanyIdPaths(row).filter(isReferencePath)) {
    test(`refuses another company's id in ${keyPath.join('.')}`, async () => {
      const mixedRequest = replaceValue(foreignRequest, keyPath, getValue(request, keyPath));

      await expectOutcome({ operation, request: mixedRequest }, 'foreignOwner', 'refused');
    });
  }

  if (isWrite && request.callers.includes('owner')) {
    test("changes nothing in this company when another company's owner calls it", async () => {
      onTestFinished(restoreSnapshot);

      await expectOutcome({ operation, request: foreignRequest }, 'foreignOwner', 'allowed');

      expect(await listChangedTables()).toEqual([]);
    });
  }
});

test.each(listPageRows(seed))('the page $name shows only what its link reveals', async (row) => {
  onTestFinished(restoreSnapshot);

  await expectOutcome(row, 'anonymous', 'allowed');
});

// Totals, PDFs and spreadsheets hold no ids by which to recognize another company's data.
test("no response to another company depends on this company's rows", async () => {
  onTestFinished(restoreSnapshot);
  const privateReads = rows.filter(
    ({ operation, request }) => operation.method === 'GET' && !request.callers.includes('anonymous'),
  );
  async function readForeignResponses() {
    const textsByName = {};
    for (const { name, operation, foreignRequest } of privateReads) {
      textsByName[name] = await readResponseText(await sendOperation(sessions.foreignOwner, operation, foreignRequest));
    }
    return textsByName;
  }
  const textsBeforeDeletion = await readForeignResponses();

  const deletion = rows.find(({ operation }) => operation.operationId === 'deleteCompany');
  await expectOutcome(deletion, 'owner', 'allowed');

  expect(await readForeignResponses()).toEqual(textsBeforeDeletion);
});
