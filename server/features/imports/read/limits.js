import { Refusal } from '../../../../domain/refusal.js';

export const MAX_ROWS = 5000;

/** With empty rows, titles and an export's other sections. */
export const MAX_LINES = 30_000;

export const HEADER_WITHIN = 50;

export const tooManyRows = () => new Refusal(413, 'import_too_many_rows');
export const unreadable = (reason, params) => new Refusal(400, reason, { params });
