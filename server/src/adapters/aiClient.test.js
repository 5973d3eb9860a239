import { expect, onTestFinished, test, vi } from 'vitest';
import { createAiTestApp, NOTE_FIELDS, sendJson, sendReply, TEXT_REPLY } from '../../test/aiFixtures.js';
import { createOwner } from '../../test/fixtures.js';
import { expectApiError } from '../../test/testApp.js';
import { createAiClient } from './aiClient.js';

async function requestDraft(respond, clientOptions) {
  const app = await createAiTestApp(respond, clientOptions);
  const owner = await createOwner(app);
  const response = await owner.send('POST', '/ai/draft', NOTE_FIELDS);
  const counts = {
    spentCount: (await owner.get('/company')).aiUsedThisMonth,
    draftCount: (await owner.get('/ai/drafts')).items.length,
    requestCount: app.aiRequests.length,
  };
  return { response, counts, aiRequest: app.aiRequests[0] };
}

function stubOpenAiVariables() {
  onTestFinished(() => vi.unstubAllEnvs());
  for (const name of ['BASE_URL', 'API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID'])
    vi.stubEnv(`OPENAI_${name}`, 'leaked');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Custom: leaked');
}

test('a valid reply is saved and spends one message', async () => {
  const { response, counts } = await requestDraft();

  expect(response.body).toMatchObject({ title: TEXT_REPLY.title, output: TEXT_REPLY.text });
  expect(counts).toEqual({ spentCount: 1, draftCount: 1, requestCount: 1 });
});

test('the request has the configured model and key, and asks for structured output', async () => {
  const { aiRequest } = await requestDraft(undefined, { apiKey: 'test-key' });

  expect(aiRequest).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    body: { model: 'test-model', response_format: { json_schema: { schema: { required: ['title', 'text'] } } } },
  });
});

const createReplySender = (reply, choiceFields) => (response) => sendReply(response, reply, choiceFields);

test.each([
  ['status 429', 503, 'ai_unavailable', (response) => sendJson(response, 429, {})],
  ['status 500', 503, 'ai_unavailable', (response) => sendJson(response, 500, {})],
  ['status 401', 503, 'ai_unavailable', (response) => sendJson(response, 401, {})],
  ['a dropped connection', 503, 'ai_unavailable', (response) => response.destroy()],
  ['a refusal', 422, 'ai_refused', createReplySender(null, { message: { content: null, refusal: 'No.' } })],
  ['a truncated reply', 503, 'ai_reply_truncated', createReplySender(TEXT_REPLY, { finish_reason: 'length' })],
  ['invalid JSON', 503, 'ai_reply_invalid', createReplySender(null, { message: { content: '{"title":' } })],
  ['a missing field', 503, 'ai_reply_invalid', createReplySender({ title: 'Gate code' })],
  ['text with a NUL', 503, 'ai_reply_invalid', createReplySender({ ...TEXT_REPLY, text: 'a\0b' })],
  ['a body with no choices', 503, 'ai_reply_invalid', (response) => sendJson(response, 200, {})],
])('%s is a %i %s and spends nothing', async (description, status, code, respond) => {
  const { response, counts } = await requestDraft(respond);

  expectApiError(response, status, code);
  expect(counts).toEqual({ spentCount: 0, draftCount: 0, requestCount: 1 });
});

test.each([
  ['before the headers', () => {}],
  ['in the body', (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{')],
])('a timeout %s spends nothing', async (description, respond) => {
  const { response, counts } = await requestDraft(respond, { timeoutMilliseconds: 200 });

  expectApiError(response, 503, 'ai_timeout');
  expect(counts).toMatchObject({ spentCount: 0, draftCount: 0 });
});

test('no OPENAI_* variable reaches a request', async () => {
  stubOpenAiVariables();

  const { aiRequest } = await requestDraft();

  expect(JSON.stringify(aiRequest)).not.toMatch(/leaked|authorization/);
});

test.each([undefined, ''])('there is no client when baseUrl is %j', (baseUrl) => {
  stubOpenAiVariables();

  expect(createAiClient({ baseUrl })).toBeNull();
});
