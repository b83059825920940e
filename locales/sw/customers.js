export default {
  customers: {
    title: 'Wateja',
    one: 'Mteja',
    all: 'Wote',
    search: 'Jina, simu au namba ya gari',
    call: 'Mpigie {{name}}',
    lastJob: 'Kazi ya mwisho: {{date}}',
    none: 'Bado hakuna wateja',
    noneHelp: 'Andika jina au namba ya simu kwenye kazi, na mteja wake ataonekana hapa.',
    noMatch: 'Hakuna mteja anayelingana',
    noMatchHelp: 'Jaribu sehemu ya jina, simu au namba ya gari.',
    partial: 'Bila mtandao, wateja wako {{most}} wa karibuni tu ndio wanaotafutwa.',
    booksInApp: 'Huweka miadi kwenye programu. Namba yake huonekana wakati wa kazi tu.',
    noPhone: 'Hakuna namba ya simu. Iongeze kwenye kazi yake.',
    due: {
      title: 'Wa kurudi',
      on: 'Arudi {{date}}',
      on_past: 'Alitakiwa {{date}}',
      none: 'Hakuna anayetakiwa kurudi',
      noneHelp:
        'Gari huonekana hapa siku {{days}} kabla ya sevisi ijayo iliyo kwenye bili yake ya mwisho.',
      write: 'Ujumbe',
      writeHelp: 'Unaenda kwa {{phone}} kutoka kwenye simu yako.',
      message:
        'Salamu kutoka {{garage}}. Gari {{plate}} linahitaji sevisi tarehe {{date}}. Jibu au tupigie tupange siku.',
      message_past:
        'Salamu kutoka {{garage}}. Gari {{plate}} lilihitaji sevisi tarehe {{date}}. Jibu au tupigie tupange siku.',
    },
    erase: {
      button: 'Futa mteja huyu',
      title: 'Umfute {{name}}?',
      help: 'Jina, namba na picha zake zitafutwa kabisa, na viungo ulivyotuma havitafanya kazi. Bili, malipo na deni lolote vitabaki, kwa namba ya gari.',
      confirm: 'Futa',
      done: 'Mteja amefutwa',
    },
  },
  claims: {
    title: 'Hifadhi kazi hii',
    date: 'Tarehe',
    reading: 'Kilomita',
    cost: 'Gharama',
    joins: 'Itaingia kwenye historia ya matengenezo ya {{plate}}.',
    addsVehicle: '{{plate}} litaongezwa kwenye magari yako, na kazi hii kwenye historia yake.',
    keep: 'Hifadhi kwenye rekodi ya gari langu',
    kept: 'Imehifadhiwa kwenye rekodi ya gari lako',
    open: 'Ifungue kwenye rekodi yangu',
    offered: 'Kazi ya gereji kwa rekodi yako',
    plate: 'Namba ya gari lako',
    plateHint:
      'Gereji imeandika simu yako kwenye kazi hii. Weka namba ya gari kuonyesha kuwa ni yako.',
    decline: 'Hapana, asante',
    notTold: 'Gereji haiambiwi ulichochagua.',
    cannot: 'Kazi hii haiwezi kuhifadhiwa',
    linkGone: 'Kiungo hiki hakifungui kazi yoyote. Omba kipya kwa gereji.',
    offerGone: 'Ombi hili limeisha. Kama kazi ni yako, omba kiungo chake kwa gereji.',
  },
  notices: {
    recordOffered:
      '{{garage}} ilimaliza kazi tarehe {{workDate}}. Uihifadhi kwenye rekodi ya gari lako?',
  },
  errors: {
    customer_has_open_job: 'Mteja huyu ana kazi inayoendelea. Imalize au uighairi kwanza.',
    own_garages_job: 'Hii ni kazi ya gereji yako. Mteja wake tu ndiye anayeweza kuihifadhi.',
    job_not_finished: 'Gereji bado haijamaliza kazi hii.',
    only_its_driver:
      'Wewe ni dereva wa gari hili. Mwombe mmiliki aihifadhi kazi, kwa kiungo chake.',
    not_this_jobs_plate: 'Hiyo si namba ya gari ya kazi hii.',
  },
};
