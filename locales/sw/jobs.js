export default {
  jobs: {
    open: 'Za sasa',
    ended: 'Zilizopita',
    noneEnded: 'Hakuna iliyokwisha bado',
    needsOwnVehicle: 'Unahitaji gari lako mwenyewe kwa hili.',
    noneOpen: 'Huna miadi, nafasi wala oda kwa sasa. Anzia kwenye Huduma.',
    everything: 'Za sasa na zilizopita',
    period: '{{start}} hadi {{end}}',
    keep: 'Hapana, rudi',
    owner_gone: 'Mteja amefunga akaunti yake.',
    provider_gone: 'Mtoa huduma huyu hapatikani tena.',
    formerCustomer: 'Mteja wa zamani',
    formerProvider: 'Mtoa huduma wa zamani',
  },
  errors: {
    too_many_open_jobs: 'Tayari una {{limit}} zinazoendelea. Maliza au ghairi moja kwanza.',
  },
};
