export default {
  providers: {
    standing: { change_approved: 'Change approved', change_rejected: 'Change rejected' },
    changeHelp:
      'An admin has to check a new name or licence. Until then the approved one stands, and your work goes on.',
    changeWaits:
      'An admin is checking your change ({{name}}). Until then your approved name and licence stand.',
    changeRejected: 'Your change was not approved',
  },
  admin: {
    change: 'A new name or licence',
    changeHelp: 'Until you decide, the approved name stands: {{name}}.',
    keepsJobs: 'Only the change is rejected. The approved name and the open jobs stay.',
  },
  notices: {
    providerDecided_change_approved: '{{roleKey}}: your new name or licence is approved.',
    providerDecided_change_rejected:
      '{{roleKey}}: your change was not approved, so the earlier profile stands. {{reason}}',
  },
};
