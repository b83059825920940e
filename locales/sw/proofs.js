export default {
  proofs: {
    title: 'Ukurasa wa mnunuzi',
    hint: 'Kiungo na msimbo wa QR vya mnunuzi kuhakiki historia',
    shows:
      'Yeyote mwenye kiungo anaona gari, odomita yake kadiri muda ulivyokwenda, na kila huduma kwa maneno uliyoandika. Anaona pia yaliyothibitishwa na gereji, na usomaji uliopunguzwa au kuondolewa baada ya wiki ya kwanza.',
    hides: 'Jina lako, mawasiliano, nyaraka, madereva na mapato havimo.',
    withCosts: 'Onyesha gharama na risiti',
    withCostsHelp: 'Risiti inaweza kuwa na jina au namba yako ya simu.',
    make: 'Tengeneza kiungo',
    lasts: 'Kinadumu siku {{days}}. Utauona ukurasa kabla ya kuutuma.',
    unsent: 'Baadhi ya mabadiliko ya gari hili hayajatumwa bado, na hayamo kwenye ukurasa.',
    ownerOnly: 'Mmiliki pekee anaweza kumwonyesha mnunuzi gari hili',
    link: { plain: 'Bila gharama', costs: 'Pamoja na gharama na risiti' },
    until: 'Kinafanya kazi hadi {{date}}.',
    see: 'Tazama ukurasa',
    seeFirst: 'Tazama ukurasa kwanza. Kisha utaweza kuutuma.',
    qr: 'Msimbo wa QR wa kiungo',
    share: 'Tuma kiungo',
    message: 'Historia ya huduma ya {{vehicle}}: {{url}}',
    copied: 'Kiungo kimenakiliwa',
    withdraw: 'Ondoa',
    withdrawTitle: 'Uondoe kiungo hiki?',
    withdrawHelp:
      'Kitaacha kufanya kazi kwa kila mtu mara moja, hata kwenye PDF au msimbo wa QR uliochapishwa.',
    withdrawn: 'Kiungo kimeondolewa',
    late: {
      title: 'Mnunuzi ataona badiliko hili',
      reading:
        'Usomaji huu una zaidi ya wiki moja. Ukimwonyesha mnunuzi ukurasa wa gari hili, utasema kuwa usomaji ulikuwa {{km}} tarehe {{date}}.',
      identity:
        'Gari hili liliongezwa zaidi ya wiki moja iliyopita. Ukimwonyesha mnunuzi ukurasa wake, utataja pia kilichokuwapo awali: {{was}}.',
      replaced: 'Ukimwonyesha mnunuzi ukurasa wa gari hili, utasema kuwa odomita ilibadilishwa.',
      import:
        'Uingizaji huu una zaidi ya wiki moja, hivyo ukurasa wa mnunuzi utaonyesha usomaji wake kuwa umeondolewa.',
      confirm: 'Badilisha',
    },
  },
  errors: { too_many_links: 'Gari hili tayari lina viungo 20. Ondoa kimoja kwanza.' },
};
