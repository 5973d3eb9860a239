import { json } from 'node:stream/consumers';
import { createAiClient } from '../src/adapters/aiClient.js';
import { startHttpServer } from './httpServer.js';
import { createTestApp } from './testApp.js';

export const TEXT_REPLY = { title: 'Gate code', text: 'The gate code is now 4417.' };
export const NOTE_FIELDS = { docType: 'office_note', prompt: 'New gate code 4417' };

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendReply(response, reply, choiceFields) {
  const choice = { finish_reason: 'stop', message: { content: JSON.stringify(reply) }, ...choiceFields };
  sendJson(response, 200, { choices: [choice] });
}

/** Creates the app with the real AI client, whose requests `respond(response)` answers on loopback. */
export async function createAiTestApp(respond = (response) => sendReply(response, TEXT_REPLY), clientOptions) {
  const aiRequests = [];
  const origin = await startHttpServer(async (request, response) => {
    aiRequests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  const aiClient = createAiClient({ baseUrl: `${origin}/v1`, model: 'test-model', ...clientOptions });
  const getSentFacts = () => JSON.parse(aiRequests.at(-1).body.messages[1].content).facts;
  return { ...createTestApp({ aiClient }), aiRequests, getSentFacts };
}
