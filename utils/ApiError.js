/** A failure that a screen can explain: `reason` and each code in `fields` has an `errors.` text. */
export class ApiError extends Error {
  constructor({ status = 0, reason, message, fields, params }) {
    super(message ?? reason);
    this.name = 'ApiError';
    this.status = status;
    this.reason = reason;
    this.fields = fields;
    this.params = params;
  }
}

/** The server gave no answer, so the request may or may not have reached it. */
export const isUnanswered = (error) => error?.reason === 'offline' || error?.reason === 'timeout';
