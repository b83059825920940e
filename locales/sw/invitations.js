export default {
  invitations: {
    title: 'Mialiko',
    none: 'Hakuna mwaliko unaosubiri',
    noneHelp:
      'Gereji au mmiliki wa gari anaweza kualika namba ya simu au barua pepe ya akaunti hii.',
    by: { phone: 'Kwa simu', email: 'Kwa barua pepe' },
    howTheyFindIt:
      'Mwambie aitumie kuingia Gari Langu, afungue Akaunti kisha Mialiko, ndani ya siku {{days}}.',
    send: 'Alika',
    sent: 'Mwaliko umewekwa',
    waiting: 'Inasubiri jibu',
    openUntil: 'Uko wazi hadi {{date}}',
    withdraw: 'Ondoa mwaliko wa {{contact}}',
    withdrawn: 'Mwaliko umeondolewa',
    declineTitle: 'Ukatae mwaliko huu?',
    accepted: { mechanic: 'Umejiunga. Badilisha jukumu lako kwenye Akaunti.' },
  },
  notices: {
    invited_mechanic: '{{garage}} inakualika uwe fundi wake.',
    invitationAccepted: '{{name}} amekubali mwaliko wako.',
    mechanicLeft: '{{name}} ameondoka kwenye gereji yako. Kazi zake zilizobaki hazina fundi.',
    mechanicLeft_unnamed: 'Fundi ameondoka kwenye gereji yako. Kazi zake zilizobaki hazina fundi.',
    mechanicRemoved: 'Wewe si fundi wa {{name}} tena.',
    mechanicRemoved_unnamed: 'Gereji uliyokuwa ukifanyia kazi imefunga akaunti yake.',
  },
  errors: {
    own_contact: 'Hii ni yako mwenyewe. Weka ya unayemwalika.',
    invitation_gone: 'Mwaliko huu hauko wazi tena. Omba mwingine.',
    too_many_invitations: 'Mialiko imezidi kwa siku moja. Jaribu tena kesho.',
    invitations_full: 'Mialiko {{max}} tayari inasubiri. Ondoa mmoja kwanza.',
    mechanics_full: 'Gereji inaweza kuwa na mafundi {{max}}. Ondoa mmoja kwanza.',
  },
};
