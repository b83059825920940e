export default {
  sharing: {
    title: 'Kushirikisha',
    tab: 'Nyaraka',
    whoHasAccess: 'Wenye ruhusa',
    nobody:
      'Wewe tu. Mshirikishe anayeendesha gari hili, ili awe na nyaraka zake akisimamishwa na trafiki.',
    notSentYet: 'Utaweza kushirikisha gari hili likishatumwa kwenye seva.',
    invite: 'Shirikisha gari hili',
    inviteHelp: 'Na dereva au mwanafamilia, ambaye atakubali kwanza.',
    hiredUntil: 'Safari hadi {{end}}',
    end: 'Ondoa ruhusa',
    endTitle: 'Uondoe ruhusa ya {{name}}?',
    endHelp: 'Nyaraka zitaondoka kwenye simu yake mara ikipata mtandao.',
    ended: '{{name}} hana ruhusa tena',
    whatIsShared: 'Kinachoshirikishwa',
    papers: 'Nyaraka, hata bila mtandao',
    reminders: 'Vikumbusho vya nyaraka, na kilomita',
    remindersHelp:
      'Dereva anaweza kuongeza kilomita, kuripoti hitilafu, kukutumia hati na kukupigia simu.',
    private: 'Havishirikishwi',
    privateHelp: 'Gharama, historia ya matengenezo na nyaraka binafsi',
    sharedBy: 'Umeshirikishwa na {{name}}',
    noEnd: 'Hadi mmoja wenu asitishe',
    leave: 'Jiondoe',
    leaveVehicle: 'Jiondoe kwenye gari hili',
    leaveTitle: 'Ujiondoe kwenye gari hili?',
    leaveHelp:
      'Nyaraka zake zitaondoka kwenye simu yako. Mmiliki pekee ndiye anaweza kukushirikisha tena.',
    withMe: 'Magari ninayoendesha',
    noneWithMe: 'Hujashirikishwa gari lolote',
    noneWithMeHelp: 'Mmiliki akikushirikisha gari, nyaraka zake zitakuwa hapa, hata bila mtandao.',
    myLicence: 'Leseni yangu',
  },
  invitations: { accepted: { vehicle: 'Nyaraka za gari hili zinakuja kwenye simu yako.' } },
  notices: {
    invited_vehicle: '{{inviter}} anataka kukushirikisha nyaraka za {{plate}}.',
    accessEnded: 'Huna tena ruhusa ya gari {{plate}}.',
    shareLeft: '{{name}} amejiondoa kwenye gari {{plate}}.',
  },
  errors: {
    shares_full: 'Gari linaweza kushirikishwa na watu {{max}}. Ondoa mmoja kwanza.',
  },
};
