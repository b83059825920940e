export default {
  jobs: {
    open: 'Current',
    ended: 'Past',
    noneEnded: 'Nothing has ended yet',
    needsOwnVehicle: 'This needs a vehicle of your own.',
    noneOpen: 'Nothing is booked, reserved or ordered. Start under Services.',
    everything: 'Current and past',
    period: '{{start}} to {{end}}',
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
