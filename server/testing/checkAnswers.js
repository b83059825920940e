import assert from 'node:assert/strict';
import { keepDeclared } from '../answers.js';

const asSent = (value) => JSON.parse(JSON.stringify(value));

/** Makes a logged 500 of any answer that its route does not declare, field for field. */
export function checkAnswers(app) {
  app.addHook('preSerialization', async ({ method, routeOptions }, { statusCode }, answer) => {
    if (statusCode >= 400) return answer;
    const schema = routeOptions.schema?.response?.[statusCode];
    const about = `The ${statusCode} of ${method} ${routeOptions.url}`;
    assert.ok(schema, `${about} is not declared in schema.response.`);
    const given = asSent(answer);
    const problems = schema.safeParse(given).error?.issues ?? [];
    const misfits = problems.map(({ path }) => path.join('.'));
    assert.ok(misfits.length === 0, `${about} differs from its declaration at: ${misfits}`);
    try {
      assert.deepEqual(given, keepDeclared(schema, given));
    } catch ({ message }) {
      assert.fail(`${about} has fields (+) to declare or to leave out. ${message}`);
    }
    return answer;
  });
}
