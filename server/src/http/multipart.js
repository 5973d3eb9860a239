import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sumBy } from '@truckside/domain/collections';
import { MAX_JSON_BODY_BYTES } from '@truckside/domain/limits';
import busboy from 'busboy';
import { z } from 'zod';
import { ApiError, createValidationError } from '../errors.js';

/**
 * @typedef {object} MultipartLimits
 * @property {string} fileField Name of the parts that hold files.
 * @property {number} maxFileBytes
 * @property {number} [minFileCount] 1 by default.
 * @property {number} [maxFileCount] 1 by default.
 * @property {number} [maxTotalBytes] For all files together; `maxFileBytes` by default.
 * @property {(name: string, value: string) => void} [onField] Receives each text field, even if a later part is refused.
 *
 * @typedef {object} UploadedFile
 * @property {string} fileName As the caller sent it.
 * @property {number} sizeBytes
 * @property {() => Promise<Buffer>} readBytes
 */

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 50_000;

function applyDefaultLimits(limits) {
  return { minFileCount: 1, maxFileCount: 1, maxTotalBytes: limits.maxFileBytes, ...limits };
}

function createSizeError(subject, maxBytes) {
  return new ApiError(413, 'payload_too_large', `${subject} exceeds ${maxBytes} bytes`);
}

function createSyntaxError(cause) {
  return new ApiError(400, 'malformed_request', `Invalid multipart/form-data body: ${cause.message}`, { cause });
}

function createFileCountError({ fileField, minFileCount, maxFileCount }) {
  return createValidationError({ [fileField]: `Expected from ${minFileCount} to ${maxFileCount} files` });
}

function createParser(request, { maxFileBytes, maxFileCount }) {
  try {
    return busboy({
      headers: { 'content-type': request.headers.get('Content-Type') },
      defParamCharset: 'utf8',
      // busboy reports a file that reaches fileSize as truncated.
      limits: { fileSize: maxFileBytes + 1, files: maxFileCount, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
    });
  } catch (error) {
    throw createSyntaxError(error);
  }
}

async function spoolFile(fileStream, path, fileName = '') {
  const output = createWriteStream(path);
  await pipeline(fileStream, output);
  return { fileName, sizeBytes: output.bytesWritten, readBytes: () => readFile(path) };
}

async function readParts(request, limits, spoolDirectory) {
  const maxBodyBytes = limits.maxTotalBytes + MAX_JSON_BODY_BYTES;
  if (Number(request.headers.get('Content-Length')) > maxBodyBytes) throw createSizeError('The body', maxBodyBytes);

  const parser = createParser(request, limits);
  // Cancelling the body would close the connection before the caller receives the refusal.
  const source = Readable.from(request.body?.values({ preventCancel: true }) ?? [], { objectMode: false });
  const fieldEntries = [];
  const filePromises = [];
  let bodyBytes = 0;

  try {
    await new Promise((resolve, reject) => {
      const rejectSyntax = (error) => reject(createSyntaxError(error));
      parser.on('field', (name, value, { valueTruncated }) => {
        if (valueTruncated) reject(createValidationError({ [name]: `Expected under ${MAX_FIELD_BYTES} bytes` }));
        fieldEntries.push([name, value]);
        limits.onField?.(name, value);
      });
      parser.on('file', (name, fileStream, { filename }) => {
        if (name !== limits.fileField) reject(createFileCountError(limits));
        fileStream.on('limit', () => reject(createSizeError('A file', limits.maxFileBytes))).on('error', rejectSyntax);
        const path = join(spoolDirectory, String(filePromises.length));
        filePromises.push(spoolFile(fileStream, path, filename).catch(reject));
      });
      parser.on('filesLimit', () => reject(createFileCountError(limits)));
      parser.on('fieldsLimit', () => rejectSyntax(new Error(`Expected at most ${MAX_FIELD_COUNT} fields`)));
      parser.on('error', rejectSyntax).on('finish', () => Promise.all(filePromises).then(resolve));
      source.on('error', rejectSyntax).on('data', (chunk) => {
        bodyBytes += chunk.length;
        if (bodyBytes > maxBodyBytes) reject(createSizeError('The body', maxBodyBytes));
      });
      source.pipe(parser);
    });
  } finally {
    source.destroy();
    parser.destroy();
    await Promise.all(filePromises);
  }

  // A browser sends a nameless, empty part for a file input with no selection.
  const files = (await Promise.all(filePromises)).filter((file) => file.fileName !== '' || file.sizeBytes > 0);
  if (files.length < limits.minFileCount) throw createFileCountError(limits);
  const totalBytes = sumBy(files, (file) => file.sizeBytes);
  if (totalBytes > limits.maxTotalBytes) throw createSizeError('The total size of the files', limits.maxTotalBytes);
  return { fields: Object.fromEntries(fieldEntries), files };
}

/**
 * Streams the files of a form to a temporary directory, stopping at the first exceeded limit, and returns the result of
 * `handleForm`. The files are deleted afterwards.
 *
 * @param {Request} request
 * @param {MultipartLimits} limits
 * @param {(form: { fields: Record<string, string>, files: UploadedFile[] }) => Promise<unknown>} handleForm
 */
export async function readMultipartForm(request, limits, handleForm) {
  const spoolDirectory = await mkdtemp(join(tmpdir(), 'truckside-upload-'));
  try {
    return await handleForm(await readParts(request, applyDefaultLimits(limits), spoolDirectory));
  } finally {
    await rm(spoolDirectory, { recursive: true, force: true });
  }
}

/** Returns plain JSON Schema content: given a Zod schema, zod-openapi would buffer the body to validate it. */
export function describeMultipartContent(fieldsSchema, limits) {
  const { fileField, minFileCount, maxFileCount, maxFileBytes } = applyDefaultLimits(limits);
  const { properties, required = [] } = z.toJSONSchema(fieldsSchema, { io: 'input' });
  const fileSchema = { type: 'string', format: 'binary', description: `At most ${maxFileBytes} bytes` };
  const schema = {
    type: 'object',
    properties: {
      ...properties,
      [fileField]: maxFileCount === 1 ? fileSchema : { type: 'array', items: fileSchema, maxItems: maxFileCount },
    },
    required: minFileCount > 0 ? [...required, fileField] : required,
  };
  return { 'multipart/form-data': { schema } };
}
