export default {
  providers: {
    role: {
      garage: 'Garage',
      driver: 'Driver',
      yard: 'Parking yard',
      supplier: 'Parts supplier',
      responder: 'Roadside responder',
    },
  },
  notices: {
    providerDecided_approved: '{{roleKey}}: your application is approved. Owners can now find you.',
    providerDecided_rejected: '{{roleKey}}: your application was not approved. {{reason}}',
    providerDecided_withdrawn: '{{roleKey}}: your approval was withdrawn. {{reason}}',
    reviewReceived: 'A customer rated you {{stars}} out of 5.',
    reviewAnswered: '{{business}} replied to your review.',
  },
  errors: {
    provider_not_approved: 'This needs an approved profile. See My applications.',
    already_applied: 'You have already applied for this role.',
    own_application: 'Another admin has to approve your own application.',
    application_changed: 'This application changed while you were looking. Check it again.',
    licence_class_required: 'Choose at least one class.',
    licence_expired: 'This licence has expired. Renew it first.',
    stars_range: 'Choose from 1 to 5 stars.',
    review_too_early: 'You can review once the job is complete.',
    own_business_review: 'You cannot review your own business.',
    already_reviewed: 'You have already reviewed this. You can change your review.',
    payment_not_due: 'A payment cannot be recorded at this stage.',
  },
};
