import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { z } from 'zod';
import { zodToJsonSchema } from 'zod-to-json-schema';
import { version } from '../version.js';

export const toJsonSchema = (schema) =>
  zodToJsonSchema(schema, { target: 'openApi3', $refStrategy: 'none', pipeStrategy: 'input' });

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

const ERROR = {
  description: 'A refusal. `reason`, and each value of `fields`, is a stable code.',
  type: 'object',
  required: ['reason', 'message'],
  properties: {
    reason: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  },
};

const BINARY = { schema: { type: 'string', format: 'binary' } };

function answerToJsonSchema(answer, status) {
  const done = { description: 'Done' };
  if (status === '204') return { ...done, type: 'null' };
  if (answer.content) return { ...done, content: mapValues(answer.content, () => BINARY) };
  return { ...done, ...toJsonSchema(answer) };
}

function transform({ schema = {}, url, route: { config = {} } }) {
  const { response = {}, ...request } = schema;
  return {
    url,
    schema: {
      tags: [url.split('/')[1]],
      ...mapValues(request, (value) => (value?.safeParse ? toJsonSchema(value) : value)),
      ...(config.upload && UPLOAD),
      ...(config.public && { security: [] }),
      response: { ...mapValues(response, answerToJsonSchema), '4xx': ERROR },
    },
  };
}

export default fp(async (app) => {
  await app.register(swagger, {
    transform,
    openapi: {
      info: { title: 'Gari Langu', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
  const schema = { summary: 'This document', response: { 200: z.record(z.unknown()) } };
  app.get('/openapi.json', { config: { public: true }, schema }, () => app.swagger());
});
