/** Whether the viewer is this job's garage, driver, yard, supplier or responder. */
export const isProvider = (job) => job.parties.includes('provider');

// A job outlives a deleted account, but its name does not.
export const customerName = (owner, t) => owner.displayName ?? t('jobs.formerCustomer');
export const providerName = (provider, t) => provider.businessName ?? t('jobs.formerProvider');

export const otherPartyName = (job, t) =>
  isProvider(job) ? customerName(job.owner, t) : providerName(job.provider, t);
