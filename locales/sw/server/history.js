export default {
  historyFile: {
    garageId: 'Kitambulisho cha gereji',
    attested: 'Uthibitisho',
    odometer: 'Mwenendo wa kilomita',
    travelled: 'Mwendo wote',
    replaced:
      'Mmiliki anasema odomita ilibadilishwa tarehe {{date}} ikiwa na {{old}}, na mpya ilianza na {{km}}.',
    backwards: 'Kilomita za tarehe {{date}} ni chini ya zilizotangulia.',
    source:
      'Rekodi yenye alama ya “Imethibitishwa na gereji” ina tarehe, kilomita na kazi ambazo gereji iliandika. Za mmiliki zikitofautiana, za gereji ziko pembeni. Gharama na rekodi nyingine zote ni za mmiliki mwenyewe.',
    made: 'Imetolewa na {{app}} tarehe {{date}}',
    page: 'Ukurasa {{page}} kati ya {{pages}}',
  },
  recordsFile: {
    column: {
      plate: 'Namba ya gari',
      entry: 'Kumbukumbu',
      date: 'Tarehe',
      ends: 'Tarehe ya mwisho',
      description: 'Maelezo',
      odometerKm: 'Kilomita (km)',
      amountTzs: 'Kiasi (TSh)',
      number: 'Namba',
      from: 'Mtoaji au gereji',
      note: 'Dokezo',
      file: 'Faili',
    },
    entry: {
      vehicles: 'Gari',
      assignments: 'Dereva',
      faults: 'Hitilafu',
      'offered-papers': 'Hati iliyotumwa na dereva',
      'document-pages': 'Ukurasa wa ziada',
      'service-records': 'Huduma',
      receipts: 'Risiti',
      'odometer-readings': 'Kipimo cha kilomita',
      reminders: 'Kikumbusho',
    },
    page: 'ukurasa {{page}}',
  },
};
