import { buildForm } from './operations.js';

// Overflows the stack of a recursive parser, and fits in one socket frame.
const NESTING_DEPTH = 30_000;
const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

/** Returns corrupted encodings of the JSON object `fields`, keyed by description. */
export function buildBrokenJsonBodies(fields) {
  const text = JSON.stringify(fields);
  const appendDeepArray = (name) => `${text.slice(0, -1)},"${name}":${DEEP_ARRAY}}`;
  return {
    empty: '',
    truncated: text.slice(0, -1),
    deeplyNested: appendDeepArray(Object.keys(fields)[0]),
    prototypeKey: appendDeepArray('__proto__'),
    binary: Buffer.from([0xff, 0xfe, 0]),
  };
}

function buildBrokenFormTexts(text) {
  return {
    empty: '',
    json: '{}',
    truncatedHeader: text.slice(0, 70),
    truncatedPart: text.slice(0, -50),
    bareLineFeeds: text.replaceAll('\r\n', '\n'),
    unnamedParts: text.replaceAll(' name=', ' other='),
    emptyFileName: text.replaceAll('"upload"', '""'),
    nulInFileName: text.replaceAll('filename="upload"', "filename*=utf-8''a%00b"),
    nulInHeader: text.replaceAll('Content-Disposition:', '\0'),
    unknownCharset: text.replaceAll('"\r\n\r\n', '"\r\nContent-Type: text/plain; charset=unknown\r\n\r\n'),
  };
}

/** Returns corrupted encodings of `fields`, as `{ description, contentType, body }`. */
export async function listBrokenBodies({ isMultipart }, fields) {
  if (!isMultipart) {
    return Object.entries(buildBrokenJsonBodies(fields)).map(([description, body]) => ({
      description,
      contentType: 'application/json',
      body,
    }));
  }
  const encodedForm = new Response(buildForm(fields));
  const contentType = encodedForm.headers.get('Content-Type');
  const texts = buildBrokenFormTexts(Buffer.from(await encodedForm.arrayBuffer()).toString('latin1'));
  return Object.entries(texts).map(([description, text]) => ({
    description,
    contentType,
    body: Buffer.from(text, 'latin1'),
  }));
}
