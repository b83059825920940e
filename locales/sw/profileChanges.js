export default {
  providers: {
    standing: {
      change_approved: 'Badiliko limekubaliwa',
      change_rejected: 'Badiliko limekataliwa',
    },
    changeHelp:
      'Jina jipya au leseni mpya lazima ikaguliwe na msimamizi. Hadi hapo ya awali inabaki, na kazi zako zinaendelea.',
    changeWaits:
      'Msimamizi anakagua badiliko lako ({{name}}). Hadi hapo jina na leseni zilizokubaliwa zinabaki.',
    changeRejected: 'Badiliko lako halikukubaliwa',
  },
  admin: {
    change: 'Jina jipya au leseni mpya',
    changeHelp: 'Hadi uamue, jina lililokubaliwa linabaki: {{name}}.',
    keepsJobs: 'Unakataa badiliko tu. Jina lililokubaliwa na kazi zinazoendelea zinabaki.',
  },
  notices: {
    providerDecided_change_approved: '{{roleKey}}: badiliko la jina au leseni limekubaliwa.',
    providerDecided_change_rejected:
      '{{roleKey}}: badiliko halikukubaliwa, kwa hiyo wasifu wa awali unabaki. {{reason}}',
  },
};
