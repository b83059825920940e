import { z } from 'zod';
import { choice, id, optional, text } from '../../../domain/fields.js';
import { approval, rejection } from '../../../domain/providers/profile.js';
import { pageOf } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { applicationAnswer, applicationWithDecisions } from './answers.js';
import { decide, listApplications, loadApplication } from './decisions.js';
import { requireAdmin } from './queries.js';

const params = z.object({ id });
const querystring = pageQuery.extend({
  verification: choice(['pending', 'approved', 'rejected']).default('pending'),
  q: optional(text(100)),
});

export default async function adminRoutes(app) {
  app.addHook('preValidation', ({ userId }) => requireAdmin(app.db, userId));

  const list = {
    summary: 'The verification queue, or those already decided',
    querystring,
    response: { 200: pageOf(applicationAnswer) },
  };
  app.get('/admin/providers', { schema: list }, ({ query }) => listApplications(app.db, query));

  const one = {
    summary: 'An application and every decision about it',
    params,
    response: { 200: applicationWithDecisions },
  };
  app.get('/admin/providers/:id', { schema: one }, (request) =>
    loadApplication(app.db, request.params.id),
  );

  const deciding = (verification) => async (request) => {
    await decide(app, {
      ...request.body,
      ...request.params,
      adminId: request.userId,
      verification,
    });
    return loadApplication(app.db, request.params.id);
  };
  const approve = {
    summary: 'Approve a provider, or its pending change',
    params,
    body: approval,
    response: { 200: applicationWithDecisions },
  };
  app.post('/admin/providers/:id/approve', { schema: approve }, deciding('approved'));
  const reject = {
    summary: 'Reject an application or a pending change; with neither, withdraw the approval',
    params,
    body: rejection,
    response: { 200: applicationWithDecisions },
  };
  app.post('/admin/providers/:id/reject', { schema: reject }, deciding('rejected'));
}
