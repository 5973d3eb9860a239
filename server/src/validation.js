import { createValidationError } from './errors.js';

const MAX_REPORTED_ISSUES = 50;

/** Throws a 422 that names the invalid fields in `result`, the return value of a schema's `safeParse`. */
export function assertParseSucceeded(result) {
  if (result.success) return;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw createValidationError(
    Object.fromEntries(issues.map((issue) => [issue.path.join('.') || 'body', issue.message])),
  );
}

/** Returns `input` as parsed by `schema`, or throws a 422. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  assertParseSucceeded(result);
  return result.data;
}
