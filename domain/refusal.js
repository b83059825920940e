/** A request that breaks a rule. `reason` and each value of `fields` are codes that the app translates. */
export class Refusal extends Error {
  constructor(status, reason, { fields, params } = {}) {
    super(reason);
    this.name = 'Refusal';
    this.status = status;
    this.reason = reason;
    this.fields = fields;
    this.params = params;
  }
}

export const invalid = (fields) => new Refusal(400, 'invalid', { fields });
export const forbidden = (reason = 'forbidden') => new Refusal(403, reason);
export const notFound = () => new Refusal(404, 'not_found');
export const conflict = (reason, details) => new Refusal(409, reason, details);

/** The parsed value, or a 400 refusal that names the first problem of each field. */
export function parseOrRefuse(schema, value) {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const fields = {};
  for (const { path, message } of parsed.error.issues) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}
