export default {
  providers: {
    role: {
      garage: 'Gereji',
      driver: 'Dereva',
      yard: 'Maegesho',
      supplier: 'Muuzaji wa vipuri',
      responder: 'Msaada barabarani',
    },
  },
  notices: {
    providerDecided_approved:
      '{{roleKey}}: ombi lako limekubaliwa. Sasa wamiliki wanaweza kukupata.',
    providerDecided_rejected: '{{roleKey}}: ombi lako halikukubaliwa. {{reason}}',
    providerDecided_withdrawn: '{{roleKey}}: uthibitisho wako umeondolewa. {{reason}}',
    reviewReceived: 'Mteja amekupa nyota {{stars}} kati ya 5.',
    reviewAnswered: '{{business}} amejibu maoni yako.',
  },
  errors: {
    provider_not_approved: 'Hili linahitaji wasifu uliothibitishwa. Angalia Maombi yangu.',
    already_applied: 'Umeshaomba jukumu hili.',
    own_application: 'Ombi lako mwenyewe lazima likubaliwe na msimamizi mwingine.',
    application_changed: 'Ombi hili limebadilika ulipokuwa ukiliangalia. Likague tena.',
    licence_class_required: 'Chagua angalau daraja moja.',
    licence_expired: 'Leseni hii imeisha muda wake. Ihuishe kwanza.',
    stars_range: 'Chagua nyota 1 hadi 5.',
    review_too_early: 'Utaweza kutoa maoni kazi ikikamilika.',
    own_business_review: 'Huwezi kutoa maoni kuhusu biashara yako mwenyewe.',
    already_reviewed: 'Umeshatoa maoni kuhusu kazi hii. Unaweza kuyabadilisha.',
    payment_not_due: 'Malipo hayawezi kurekodiwa katika hatua hii.',
  },
};
