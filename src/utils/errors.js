/** A failure that the app explains to the user by translating `code`. `status` is set when a server answered. */
export class AppError extends Error {
  constructor(code, message, { status, fields, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Tells whether the server refused the request itself, so that sending it again cannot succeed. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
