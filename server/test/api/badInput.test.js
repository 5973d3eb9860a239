import { describe, expect, test } from 'vitest';
import { encodeCursor } from '../../src/db/cursor.js';
import { inferSchema, listBadHeaders, listBadInputs } from './badValues.js';
import { listBrokenBodies } from './brokenBodies.js';
import { buildOperationCases } from './cases/index.js';
import {
  buildPath,
  listRequestFields,
  listSchemaFields,
  NEW_ID,
  operations,
  replaceValue,
  sendOperation,
} from './operations.js';
import { listPageRows } from './pageRows.js';
import { createSeededServer } from './seededServer.js';

// Shared middleware reads the headers, so one request of each kind covers them.
const HEADER_ROW_NAMES = ['getSyncPage', 'createClient', 'uploadMedia', 'POST /c/{key}/review'];
const SORT_VALUE_SCHEMAS = [
  { type: 'number' },
  { type: 'string', format: 'date' },
  { type: 'string', format: 'date-time' },
];

const { seeds, restoreSnapshot } = await createSeededServer({ companyCount: 1 });
const [seed] = seeds;
const cases = buildOperationCases(seed);
const recordIds = [seed.workOrder.id, seed.draftInvoice.id, seed.invite.id];

const hasInput = ({ parameters }) => parameters.length > 0;

// accessMatrix.test.js fails for an operation without a case.
const operationRows = operations
  .filter((operation) => hasInput(operation) && cases[operation.operationId])
  .map((operation) => ({ name: operation.operationId, operation, request: cases[operation.operationId][0] }));

/** Returns the content of a cursor that follows `responseBody`. Only a pull's response has the field `cursor`. */
function buildCursorPosition(responseBody) {
  if (!responseBody.cursor) return { lastSortValue: '', lastId: NEW_ID };
  const page = { isReset: false, sinceVersion: 0, entityIndex: 0, lastVersion: 0, lastId: NEW_ID };
  return { ...JSON.parse(Buffer.from(responseBody.cursor, 'base64url')), page };
}

describe.each([...operationRows, ...listPageRows(seed)])('$name', ({ name, operation, request }) => {
  const session = seed.sessions[request.callers[0]];
  const isWrite = operation.method !== 'GET';
  const samplingOptions = { seedText: name, recordIds };

  /** An accepted value must not break the pull that follows, or one record would stop every phone. */
  async function expectNoServerError({ status }, description) {
    expect.soft(status, description).toBeLessThan(500);
    if (!isWrite) return;
    if (status < 400) {
      const syncResponse = await seed.sessions.owner.send('GET', `/sync?cursor=${seed.ownerSyncPage.cursor}`);
      expect.soft(syncResponse.status, `pull after ${description}`).toBeLessThan(500);
    }
    // Restoring also resets the rate limits.
    if (status < 400 || status === 429) await restoreSnapshot();
  }

  const fields = listRequestFields(operation);
  if (fields.length > 0) {
    test('has no server error for a bad field or parameter', async () => {
      for (const { input, description } of listBadInputs(request, fields, samplingOptions)) {
        await expectNoServerError(await sendOperation(session, operation, input), description);
      }
    });
  }

  if (HEADER_ROW_NAMES.includes(name)) {
    test('has no server error for a bad header', async () => {
      for (const headers of listBadHeaders()) {
        const response = await sendOperation(session, operation, { ...request, headers });
        await expectNoServerError(response, JSON.stringify(headers).slice(0, 120));
      }
    });
  }

  if (operation.bodySchema) {
    test('has no server error for a corrupted body', async () => {
      for (const { description, contentType, body } of await listBrokenBodies(operation, request.body)) {
        const headers = { Authorization: `Bearer ${session.token}`, 'Content-Type': contentType };
        const response = await session.fetchPath(buildPath(operation, request), {
          method: operation.method,
          headers,
          body,
        });
        await expectNoServerError(response, description);
      }
    });
  }

  if (isWrite) {
    test('has no server error for concurrent duplicates', async () => {
      const duplicate = request.body ? replaceValue(request, ['body', 'id'], NEW_ID) : request;
      const responses = await Promise.all([1, 2].map(() => sendOperation(session, operation, duplicate)));
      await restoreSnapshot();

      expect(Math.max(...responses.map(({ status }) => status))).toBeLessThan(500);
    });
  }

  if (operation.parameters.some((parameter) => parameter.name === 'cursor')) {
    test('has no server error for a well-encoded cursor with bad content', async () => {
      const position = buildCursorPosition((await sendOperation(session, operation, request)).body);
      const cursorFields = [
        ...listSchemaFields(inferSchema(position), []),
        ...listSchemaFields({ anyOf: SORT_VALUE_SCHEMAS }, ['lastSortValue']),
      ];

      for (const { input = null, description } of listBadInputs(position, cursorFields, samplingOptions)) {
        const badRequest = replaceValue(request, ['query', 'cursor'], encodeCursor(input));
        await expectNoServerError(await sendOperation(session, operation, badRequest), `cursor.${description}`);
      }
    });
  }
});
