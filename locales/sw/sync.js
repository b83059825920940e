export default {
  errors: {
    signed_out: 'Umetoka kwenye akaunti. Ingia tena ili kuendelea.',
    server_unavailable: 'Seva haijibu. Jaribu tena baada ya muda mfupi.',
    file_lost: 'Faili halipo tena kwenye kifaa hiki. Liongeze upya.',
    storage_full:
      'Haijahifadhiwa: kifaa hiki hakina nafasi. Futa baadhi ya vitu, kisha ujaribu tena.',
  },
};
