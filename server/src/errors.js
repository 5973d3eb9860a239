/** An expected failure, sent to the caller as `{ error: { code, message, fields? } }`. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status.
   * @param {string} code Stable identifier, which the app translates.
   * @param {string} message Technical description.
   * @param {{ fields?: Record<string, string>, retryAfterSeconds?: number, cause?: Error }} [details]
   */
  constructor(status, code, message, { fields, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** @param {Record<string, string>} fields The cause of the failure, by field path. */
export function createValidationError(fields) {
  const message = Object.entries(fields)
    .map(([path, cause]) => `${path}: ${cause}`)
    .join('; ');
  return new ApiError(422, 'invalid_input', message, { fields });
}
