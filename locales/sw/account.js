export default {
  account: {
    languages: {
      en: 'English',
      sw: 'Kiswahili',
    },
    roles: {
      owner: 'Mmiliki',
      garage: 'Gereji',
      mechanic: 'Fundi',
      driver: 'Dereva',
      yard: 'Maegesho',
      supplier: 'Muuzaji wa vipuri',
      responder: 'Mtoa msaada',
      admin: 'Msimamizi',
    },
    useAs: 'Tumia programu kama',
    addRole: 'Ongeza jukumu',
    applications: 'Maombi yangu',
    deletedVehicles: 'Magari yaliyofutwa',
    signIn: {
      headline: 'Nyaraka za gari, mkononi mwako',
      pitch: 'Vikumbusho kabla hazijaisha, gereji za kuaminika na msaada barabarani.',
      title: 'Ingia au jisajili',
      help: 'Hakuna nenosiri: tunakutumia msimbo.',
      by: {
        phone: 'Simu',
        email: 'Barua pepe',
      },
    },
    code: {
      title: 'Weka msimbo wako',
      label: 'Msimbo wa tarakimu sita',
      life: 'Unatumika kwa dakika {{minutes}}.',
      send: 'Tuma msimbo',
      haveOne: 'Tayari nina msimbo',
      resend: 'Tuma msimbo mpya',
      resendIn: 'Msimbo mpya baada ya sekunde {{seconds}}',
      resent: 'Msimbo mpya unakuja.',
      otherPhone: 'Tumia namba nyingine',
      otherEmail: 'Tumia anwani nyingine',
      delivery: {
        sms: 'Tumetuma msimbo kwa SMS kwenda {{to}}.',
        email: 'Tumetuma msimbo kwenda {{to}}. Angalia pia folda ya taka.',
        terminal:
          'Seva hii haiwezi kutuma kwenda {{to}}, kwa hiyo msimbo umeandikwa kwenye terminali ya seva.',
        earlier: 'Weka msimbo uliopokea kwa ajili ya {{to}}.',
      },
    },
    proof: {
      title: 'Hatua moja zaidi',
      unused: 'Namba hii ina akaunti ambayo haikutumika kwa siku 90',
      removed: 'Mawasiliano haya yaliondolewa kwenye akaunti',
      help: {
        email:
          'Namba inaweza kupewa mtu mwingine. Kama akaunti ni yako, tutatuma msimbo wa pili kwenye barua pepe yake.',
        vehicle:
          'Namba inaweza kupewa mtu mwingine. Kama akaunti ni yako, jibu kama ulivyoandika kwenye programu. Una majaribio machache tu.',
        none: 'Namba inaweza kupewa mtu mwingine, kwa hiyo msimbo pekee hauwezi kuifungua. Kama ni yako, tumia barua pepe yake au kifaa ambacho bado kimeingia, au waulize wanaoendesha huduma hii.',
        spent:
          'Majaribio yameisha. Kama ni yako, tumia barua pepe yake au kifaa ambacho bado kimeingia, au waulize wanaoendesha huduma hii.',
        undo: 'Yaliondolewa kwa kifaa kilichoingia karibuni. Kama si wewe, tengua: mawasiliano yatarudi yalivyokuwa, na vifaa vipya vitatolewa.',
      },
      name: 'Jina lako kwenye akaunti',
      plate: 'Namba ya mojawapo ya magari yako',
      itsEmail: 'barua pepe ya akaunti',
      undo: 'Tengua na uingie',
      afresh: 'Anza akaunti mpya',
      afreshTitle: 'Uanze na akaunti tupu?',
      afreshHelp:
        'Kuanzia sasa namba hii itafungua akaunti mpya. Ya zamani inahifadhiwa kwa ajili ya mwenyewe.',
      afreshNoUndo: 'Baada ya hapo hutaweza kutengua badiliko hilo.',
    },
    name: {
      welcome: 'Karibu',
      title: 'Tukuite nani?',
      label: 'Jina lako',
      help: 'Gereji na madereva huliona unapoweka miadi.',
    },
    contact: {
      phone: 'Namba ya simu',
      email: 'Anwani ya barua pepe',
      add: {
        phone: 'Ongeza namba ya simu',
        email: 'Ongeza barua pepe',
      },
      change: {
        phone: 'Badilisha namba yako',
        email: 'Badilisha barua pepe yako',
      },
      now: 'Sasa ni {{contact}}',
      whySecond: 'Njia ya pili ya kuingia, ukipoteza ya kwanza.',
      changeHelp:
        'Tutatuma msimbo kwenye mpya. Ya zamani haitafungua tena akaunti hii. Kama kifaa hiki kiliingia ndani ya wiki iliyopita, mawasiliano ya zamani yanaweza kutengua hili kwa wiki moja.',
      remove: 'Ondoa {{contact}}',
      removeHelp:
        'Haitafungua tena akaunti hii wala kupokea ujumbe wake. Kama kifaa hiki kiliingia ndani ya wiki iliyopita, mawasiliano ya zamani yanaweza kutengua hili kwa wiki moja.',
    },
    signOut: {
      action: 'Toka',
      title: 'Utoke kwenye kifaa hiki?',
      help: 'Utahitaji msimbo mpya ili kuona nyaraka zako hapa tena.',
      unsent_one:
        'Badiliko {{count}} halijafika kwenye seva. Litabaki kwenye kifaa hiki tu, hadi utakapoingia hapa tena.',
      unsent_other:
        'Mabadiliko {{count}} hayajafika kwenye seva. Yatabaki kwenye kifaa hiki tu, hadi utakapoingia hapa tena.',
      comparing:
        'Seva imepoteza mabadiliko ya karibuni, na huenda kifaa hiki ndicho chenye nakala pekee. Kumbukumbu zako zitabaki hapa, bila kuonekana, hadi uingie hapa tena.',
      everywhere: 'Toka kwenye vifaa vyote',
      everywhereTitle: 'Utoke kwenye kila kifaa?',
      everywhereHelp:
        'Na hiki pia. Hakikisha bado unaweza kupokea msimbo kwenye namba au barua pepe yako.',
    },
    ending: {
      signed_out_everywhere: {
        title: 'Akaunti yako imetolewa kwenye vifaa vyote',
        help: 'Nyaraka na picha zake zimeondolewa kwenye kifaa hiki. Ingia ili uzipate tena.',
      },
      contact_restored: {
        title: 'Badiliko la mawasiliano ya akaunti limetenguliwa',
        help: 'Vifaa vilivyoingia karibuni vimetolewa, na nyaraka na picha zake zimeondolewa kwenye kifaa hiki.',
      },
      account_deleted: {
        title: 'Akaunti yako imefutwa',
        help: 'Nyaraka, picha na mabadiliko yoyote ambayo hayakutumwa yamefutwa kwenye kifaa hiki.',
      },
      session_expired: {
        title: 'Muda wa kuingia kwako umeisha',
        help: 'Hujatumia programu kwa zaidi ya mwaka. Hakuna kilichofutwa. Ingia ili uendelee.',
      },
      session_unknown: {
        title: 'Seva haitambui tena kuingia huku',
        help: 'Huenda imerejeshwa kutoka nakala ya akiba. Hakuna kilichofutwa hapa. Ingia kwa namba au barua pepe ileile.',
      },
      session_ended: {
        title: 'Umetolewa kwenye akaunti',
        help: 'Hakuna kilichofutwa. Ingia ili uendelee.',
      },
      unsent_one:
        'Badiliko {{count}} ambalo halijatumwa limehifadhiwa hapa, na litatumwa ukiingia.',
      unsent_other:
        'Mabadiliko {{count}} ambayo hayajatumwa yamehifadhiwa hapa, na yatatumwa ukiingia.',
    },
    homeScreen: {
      title: 'Weka programu hii kwenye Home Screen',
      help: 'Safari huifuta usipoifungua kwa siku 7, na nyaraka zako zitahitaji intaneti. Gusa Share, kisha “Add to Home Screen”, halafu uingie huko.',
    },
    settings: {
      title: 'Mipangilio',
      language: 'Lugha',
      notifications: 'Arifa',
      leadDays: 'Siku za kukumbushwa mapema',
      leadDaysHelp: 'Siku 1 hadi 90 kabla ya tarehe ya mwisho. Utakumbushwa siku yenyewe pia.',
      lostPhone: 'Umepoteza simu au laini?',
      lostPhoneHelp:
        'Kwanza badilisha au ondoa namba iliyopotea kwenye Akaunti, kisha toka kwenye vifaa vyote.',
      data: 'Taarifa zako',
      download: 'Pakua taarifa zangu zote',
      downloadIncomplete: 'Faili halitakuwa kamili',
      downloadUnsent_one: 'Badiliko {{count}} halijafika kwenye seva, kwa hiyo halitakuwemo.',
      downloadUnsent_other: 'Mabadiliko {{count}} hayajafika kwenye seva, kwa hiyo hayatakuwemo.',
      downloadAnyway: 'Pakua hata hivyo',
      downloadHelp:
        'Faili moja la zip lenye kumbukumbu, picha na PDF zako. Linaweza kuwa kubwa, kwa hiyo tumia Wi-Fi.',
    },
    switches: {
      remindersOnDevice: 'Vikumbusho kwenye kifaa hiki',
      remindersBySms: 'Vikumbusho kwa SMS',
      remindersByEmail: 'Vikumbusho kwa barua pepe',
      updatesBySms: 'Taarifa za maendeleo kwa SMS',
      requestsBySms: 'Maombi mapya kwa SMS',
    },
    switchHints: {
      remindersOnDevice: 'Huonekana kila wakati kwenye orodha ya programu.',
      remindersBySms: 'Hufika hata bila bando.',
      remindersByEmail: 'Kabla hati haijaisha au sevisi haijafika.',
      updatesBySms: 'Miadi au oda yako inapopiga hatua.',
      requestsBySms: 'Mteja anapoomba huduma zako.',
    },
    deletion: {
      title: 'Futa akaunti',
      action: 'Futa akaunti yangu',
      lastQuestion: 'Ufute akaunti yako kabisa?',
      confirm: 'Futa kabisa',
      final: 'Hili hufanyika mara moja na haliwezi kutenduliwa.',
      goes: 'Kinachofutwa',
      goesHelp:
        'Jina lako, mawasiliano, magari, nyaraka, historia, mafaili, maeneo na wasifu wa biashara.',
      stays: 'Kinachobaki',
      staysHelp: 'Wengine hubaki na miadi na malipo waliyofanya nawe, bila jina lako.',
      unsent_one:
        'Badiliko {{count}} halijafika kwenye seva. Halimo kwenye faili ulilopakua, nalo litafutwa.',
      unsent_other:
        'Mabadiliko {{count}} hayajafika kwenye seva. Hayamo kwenye faili ulilopakua, nayo yatafutwa.',
    },
    credits: {
      title: 'Shukrani',
      places: 'Maeneo: GeoNames',
      placesHelp: 'Miji ya Tanzania iliyochaguliwa kutoka geonames.org, kwa leseni ya CC BY 4.0.',
      font: 'Mwandiko: Montserrat',
      fontHelp: 'Kutoka kwa Montserrat Project Authors, kwa leseni ya SIL Open Font License 1.1.',
      icons: 'Aikoni: Ionicons',
      iconsHelp:
        'Kutoka kwa Ionic, kwa leseni ya MIT. Za magari ni Material Design Icons, kutoka kwa Pictogrammers, kwa leseni ya Apache 2.0.',
      swahili: 'Kiswahili',
      swahiliHelp: 'Kimeandikwa na modeli ya AI. Hakijakaguliwa na mzungumzaji asilia.',
    },
  },
  errors: {
    one_contact: 'Weka namba ya simu au barua pepe, moja tu.',
    code_invalid: 'Weka tarakimu sita za msimbo.',
    code_wrong: 'Msimbo huu si sahihi. Uhakiki kisha ujaribu tena.',
    code_expired: 'Msimbo huu umeisha muda wake au umeshatumika. Omba mpya.',
    too_many_guesses: 'Misimbo mingi isiyo sahihi. Jaribu tena baada ya dakika {{minutes}}.',
    too_many_codes:
      'Misimbo mingi mno imeombwa. Tumia uliopokea, au jaribu tena baada ya dakika {{minutes}}.',
    code_not_sent: 'Msimbo haukuweza kutumwa. Jaribu tena baada ya dakika chache.',
    code_unconfirmed: 'Hatukuweza kuthibitisha kuwa msimbo umetumwa. Usipofika, jaribu tena.',
    contact_unreachable: 'Ujumbe kwa mawasiliano haya unakataliwa. Angalia kama umekosea kuandika.',
    sms_country: 'Hatuwezi kutuma SMS kwenda nchi hii. Tumia barua pepe.',
    sms_codes_used_up:
      'Misimbo ya SMS haiwezi kutumwa kwa sasa. Jaribu tena baada ya saa moja, au tumia barua pepe.',
    proof_needed: 'Akaunti hii haikutumika kwa siku 90, kwa hiyo inahitaji uthibitisho wa pili.',
    proof_wrong: 'Majibu haya hayalingani na akaunti. Majaribio yaliyobaki: {{left}}.',
    no_proof_left: 'Akaunti hii haiwezi kufunguliwa kwa njia hii. Rudi uanze upya.',
    contact_removed: 'Mawasiliano haya yaliondolewa kwenye akaunti ndani ya wiki iliyopita.',
    undo_over: 'Badiliko hili haliwezi tena kutenguliwa.',
    ticket_expired: 'Imechukua muda mrefu mno. Rudi uombe msimbo mpya.',
    contact_taken: 'Mawasiliano haya ni ya akaunti nyingine. Yaondoe huko kwanza.',
    contact_change_recent:
      'Namba ya simu au barua pepe ya akaunti hii ilibadilishwa chini ya wiki moja iliyopita. Futa akaunti wiki hiyo ikiisha, au kwenye kifaa kilichoingia zamani zaidi.',
    last_contact: 'Hii ndiyo njia yako pekee ya kuingia. Ongeza nyingine kwanza.',
  },
};
