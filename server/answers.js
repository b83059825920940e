// Each route declares its answers in zod, as `schema.response`, and only declared fields leave:
//
//   response: { 200: pageOf(z.object({ id: string, note: stringOrNull })) }
//
// Test servers also refuse an answer that does not fit: see testing/checkAnswers.js.
import { z } from 'zod';

export const string = z.string();
export const stringOrNull = string.nullable();
export const number = z.number();
export const numberOrNull = number.nullable();
export const boolean = z.boolean();
export const strings = z.array(string);
/** The values that a text is filled with. */
export const textParams = z.record(z.unknown());

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: stringOrNull });

/** Shown in OpenAPI, but neither cut down nor checked: for JSON that is sent as it was stored. */
export const asStored = (schema) => schema.catch(({ input }) => input);

export const NO_CONTENT = { 204: z.null() };

export const fileOf = (...types) => ({
  200: { content: Object.fromEntries(types.map((type) => [type, { schema: string }])) },
});

/** `value` without the fields that the objects of `schema` leave out. It looks into no union or record. */
export function keepDeclared(schema, value) {
  if (value === null || typeof value !== 'object') return value;
  if (schema.unwrap) return keepDeclared(schema.unwrap(), value);
  if (schema instanceof z.ZodArray) return value.map((item) => keepDeclared(schema.element, item));
  if (!(schema instanceof z.ZodObject)) return value;
  const { shape } = schema;
  const kept = {};
  for (const name in shape) {
    if (value[name] !== undefined) kept[name] = keepDeclared(shape[name], value[name]);
  }
  return kept;
}
