export default {
  sales: {
    start: 'Nimeliuza',
    mark: 'Weka kuwa limeuzwa',
    markHelp:
      'Vikumbusho, ushirikishaji, madereva na viungo vyake vinakoma. Bado utasoma rekodi yake kwenye Akaunti, katika Magari ya zamani. Kisha unaweza kumpa mnunuzi rekodi.',
    date: 'Tarehe ya kuuza',
    reading: 'Kilomita wakati wa kuuza',
    readingHelp: 'Si lazima. Gharama ya mnunuzi kwa km inaanzia hapa.',
    seeJobs: 'Ona yanayoendelea',
    past: 'Magari ya zamani',
    none: 'Hakuna magari ya zamani',
    noneHelp: 'Ukiuza gari, chagua “Nimeliuza” pale unapolihariri. Rekodi yake inabaki hapa.',
    soldOn: 'Liliuzwa {{date}}',
    nothingKept: 'Hakuna kilichoandikwa hapa',
    passOn: 'Mpe mnunuzi rekodi',
    passOnHelp:
      'Anapata huduma kama ulivyoziandika, kilomita, na tarehe za ukaguzi na huduma. Hapati jina lako, bima, nyaraka nyingine, fedha wala madereva. Akikubali, haiwezi kutenguliwa.',
    withCosts: 'Pamoja na gharama za huduma',
    withReceipts: 'Pamoja na risiti za huduma',
    receiptsHelp: 'Risiti inaweza kuonyesha jina lako na ulicholipa.',
    handedOver: 'Mnunuzi amepokea rekodi. Hii ni nakala yako.',
    undo: 'Tengua mauzo',
    undoTitle: 'Gari ni lako tena?',
    undoHelp:
      'Vikumbusho vyake vinarudi, na mwaliko kwa mnunuzi unaondolewa. Ongeza tena madereva, ushirikishaji na viungo ukivihitaji.',
    purchase: {
      add: 'Ongeza ulipolinunua',
      date: 'Tarehe ya kununua',
      reading: 'Kilomita wakati wa kununua',
      help: 'Gharama zake na gharama kwa km zinahesabiwa kuanzia siku hii.',
      before: '{{amount}} kabla ya kununua, haihesabiwi',
    },
  },
  invitations: { accepted: { sale: 'Gari ni lako. Sasa ongeza bima yake.' } },
  notices: {
    invited_sale:
      'Muuzaji wa {{plate}} anakupa rekodi yake. Kama umeshaongeza namba hiyo, rekodi itaungana na gari lako.',
  },
  errors: {
    vehicle_sold: 'Gari hili limewekwa kuwa limeuzwa, hivyo rekodi yake haibadilishwi.',
    sale_has_open_jobs:
      'Gari hili lina miadi, dereva wa kukodi, maegesho au ombi la msaada linaloendelea. Maliza au ghairi kwanza.',
    sale_waits_for_seller:
      'Muuzaji bado ana kazi inayoendelea kwa gari hili. Mwombe aimalize, kisha kubali tena.',
    sale_taken_over: 'Mnunuzi ameshapokea rekodi ya gari hili.',
    sold_before_purchase: 'Hii ni kabla ya tarehe ya kununua.',
  },
};
