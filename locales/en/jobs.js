export default {
  jobs: {
    open: 'Current',
    ended: 'Past',
    noneEnded: 'Nothing has ended yet',
    keep: 'No, go back',
    owner_gone: 'The customer has closed their account.',
    provider_gone: 'This provider is no longer available.',
    formerCustomer: 'Former customer',
    formerProvider: 'Former provider',
  },
  errors: {
    too_many_open_jobs: 'You already have {{limit}} of these open. Finish or cancel one first.',
  },
};
