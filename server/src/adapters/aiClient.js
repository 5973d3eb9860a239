import { AI_TIMEOUT_MILLISECONDS } from '@truckside/domain/aiDrafts';
import OpenAI from 'openai';
import { z } from 'zod';
import { ApiError } from '../errors.js';

/**
 * @typedef {object} AiRequest
 * @property {string} instructions Holds no text from users or clients.
 * @property {object} input Sent as JSON.
 * @property {import('zod').ZodType} replySchema
 *
 * @typedef {{ requestReply: (request: AiRequest) => Promise<object> }} AiClient
 */

const MAX_REPLY_TOKENS = 2_500;

function convertToResponseFormat(replySchema) {
  // Servers compile the schema to a grammar, whose size grows with maxLength. parseReply still checks the lengths.
  const schema = z.toJSONSchema(replySchema, { override: ({ jsonSchema }) => delete jsonSchema.maxLength });
  return { type: 'json_schema', json_schema: { name: 'draft', strict: true, schema } };
}

function parseReply(completion, replySchema) {
  const { message, finish_reason: finishReason } = completion?.choices?.[0] ?? {};
  if (message?.refusal || finishReason === 'content_filter') {
    throw new ApiError(422, 'ai_refused', 'The model refused the prompt');
  }
  if (finishReason === 'length') throw new ApiError(503, 'ai_reply_truncated', 'The reply has finish_reason "length"');
  try {
    return replySchema.parse(JSON.parse(message.content));
  } catch (error) {
    // The cause is omitted, because its message quotes the reply and would be logged.
    throw new ApiError(503, 'ai_reply_invalid', `Parsing the reply's content failed with ${error.name}`);
  }
}

/**
 * Creates a client for the chat-completions endpoint under `baseUrl`. Returns null without a `baseUrl`, for which the
 * library would use its vendor's address.
 *
 * @returns {AiClient | null}
 */
export function createAiClient({ baseUrl, model, apiKey, timeoutMilliseconds = AI_TIMEOUT_MILLISECONDS }) {
  if (!baseUrl) return null;
  const headers = { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) };
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey || 'unused',
    maxRetries: 0,
    logLevel: 'off',
    // The library's own headers include values from OPENAI_* environment variables, so they are replaced.
    fetch: (url, init) => fetch(url, { ...init, headers }),
  });

  async function requestReply({ instructions, input, replySchema }) {
    // Unlike the library's `timeout` option, a signal also limits the time spent reading the body.
    const signal = AbortSignal.timeout(timeoutMilliseconds);
    const body = {
      model,
      max_tokens: MAX_REPLY_TOKENS,
      response_format: convertToResponseFormat(replySchema),
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(input) },
      ],
    };
    const completion = await client.chat.completions.create(body, { signal }).catch((cause) => {
      if (signal.aborted) throw new ApiError(503, 'ai_timeout', `No reply within ${timeoutMilliseconds} ms`);
      throw new ApiError(503, 'ai_unavailable', `The AI request failed; status: ${cause.status ?? 'none'}`, { cause });
    });
    return parseReply(completion, replySchema);
  }

  return { requestReply };
}
