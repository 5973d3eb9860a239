import { readFileSync } from 'node:fs';

export const NEW_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));

function describeOperation(path, method, { operationId, parameters = [], requestBody }) {
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const isMultipart = mediaType === 'multipart/form-data';
  return { operationId, method: method.toUpperCase(), path, parameters, isMultipart, bodySchema: content?.schema };
}

export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => describeOperation(path, method, operation)),
);

/** Returns `{ keyPath, schema }` for `rootSchema` and each field nested in it. An array's item has the key 0. */
export function listSchemaFields(rootSchema, keyPath) {
  const schema = rootSchema.$ref ? document.components.schemas[rootSchema.$ref.split('/').at(-1)] : rootSchema;
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => listSchemaFields(variant, keyPath));

  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ keyPath, schema }, ...children.flatMap(([key, child]) => listSchemaFields(child, [...keyPath, key]))];
}

/** Returns the fields of an operation's request. Each `keyPath` starts with `params`, `query` or `body`. */
export function listRequestFields({ parameters, bodySchema, isMultipart }) {
  const parameterFields = parameters
    .filter((parameter) => parameter.in !== 'header')
    .flatMap(({ in: location, name, schema }) =>
      listSchemaFields(schema, [location === 'path' ? 'params' : 'query', name]),
    );
  const bodyFields = bodySchema ? listSchemaFields(bodySchema, ['body']) : [];
  // A form has neither a root value nor nested ones.
  return [...parameterFields, ...bodyFields.filter(({ keyPath }) => !isMultipart || keyPath.length === 2)];
}

function convertToText(value) {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

function listDefinedEntries(fields) {
  return Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
}

export function buildPath({ path }, { params, query }) {
  const encodeParameter = (_, name) => encodeURIComponent(convertToText(params[name]).toWellFormed());
  const queryEntries = listDefinedEntries(query).map(([name, value]) => [name, convertToText(value)]);
  return `${path.replace(/\{(\w+)\}/g, encodeParameter)}?${new URLSearchParams(queryEntries)}`;
}

/** A Buffer in `fields` becomes a file. */
export function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of listDefinedEntries(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new File([value], 'upload') : convertToText(value));
  }
  return form;
}

/** @param {{ params?: object, query?: object, body?: unknown, headers?: object }} request */
export function sendOperation(session, operation, request) {
  const body = operation.isMultipart ? buildForm(request.body) : request.body;
  return session.send(operation.method, buildPath(operation, request), body, request.headers);
}

export function getValue(container, keyPath) {
  return keyPath.reduce((value, key) => value?.[key], container);
}

/** Returns a copy of `container` that has `value` at `keyPath`. */
export function replaceValue(container, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingKeys, value);
  return copy;
}
