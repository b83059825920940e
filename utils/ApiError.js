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
export const isUnanswered = (error) => ['offline', 'timeout', 'no_answer'].includes(error?.reason);

export const noAnswer = () => new ApiError({ reason: 'no_answer' });

/** Whether a write that failed so may have been carried out all the same. */
export const isOutcomeUnknown = (error) => error.reason === 'no_answer' || error.status >= 500;

/** A write that left the phone and got no answer, or only a gateway's, must not be called unsent. */
export function failAsWrite(error) {
  throw isUnanswered(error) || [502, 504].includes(error.status) ? noAnswer() : error;
}
