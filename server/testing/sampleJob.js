import { randomUUID } from 'node:crypto';

const jobsOfApp = new WeakMap();

/** For tests: a job that can be reviewed and paid for, with no feature behind it. Gives its subject. */
export function addSampleJob(app, owner, provider, fields) {
  if (!jobsOfApp.has(app)) jobsOfApp.set(app, new Map());
  const jobs = jobsOfApp.get(app);
  for (const feature of [app.reviews, app.payments]) {
    feature.subject('sample', (tx, id) => jobs.get(id));
  }
  const subjectId = randomUUID();
  const parties = { ownerId: owner.user.id, providerId: provider.id };
  jobs.set(subjectId, { ...parties, completed: true, payable: true, amountTzs: 3000, ...fields });
  return { subjectType: 'sample', subjectId };
}
