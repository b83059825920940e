import fp from 'fastify-plugin';
import { conflict, notFound, parseOrRefuse, Refusal } from '../../domain/refusal.js';
import { keepDeclared } from '../answers.js';
import * as portable from '../database/portable.js';
import { textsIn } from '../texts.js';

const english = textsIn('en');
const REASON_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  const { statusCode } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, REASON_BY_STATUS[statusCode] ?? 'bad_request');
  }
  if (portable.isUniqueViolation(error) || portable.isForeignKeyViolation(error)) {
    return conflict('conflict');
  }
  if (portable.isDiskFull(error)) return new Refusal(507, 'server_storage_full');
  if (portable.isUnavailable(error)) return new Refusal(503, 'unavailable');
  return new Refusal(500, 'server_error');
}

/** What the caller is told of an error. One that is the server's own is logged, unless it `isPlanned`. */
export function refusalFor(error, request) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && !error.isPlanned)
    request.log.error({ err: error, req: request }, 'request failed');
  return refusal;
}

export function sendError(error, request, reply) {
  const { status, reason, fields, params } = refusalFor(error, request);
  const message = english(`errors.${reason}`, { replace: params });
  return reply.code(status).type('application/json').send({ reason, message, fields, params });
}

/** Routes declare zod schemas; every failure leaves as `{ reason, message, fields? }`. */
export default fp(async (app) => {
  app.setValidatorCompiler(({ schema, httpPart }) => (value) => {
    try {
      return { value: parseOrRefuse(schema, value ?? {}) };
    } catch (error) {
      return { error: httpPart === 'params' ? notFound() : error };
    }
  });
  // Fastify's usual serializer compiles every route at the start, and sends "" or 0 for a null that
  // it does not expect.
  app.setSerializerCompiler(
    ({ schema }) =>
      (value) =>
        JSON.stringify(keepDeclared(schema, value)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
});
