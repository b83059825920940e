export default {
  incoming: {
    signIn: 'Ingia, kisha hati yako itafunguka.',
    opening: 'Inafungua mafaili {{count}}…',
    formIsBack: 'Programu imeanza upya. Fomu yako ipo kama ulivyoiacha. Weka tena picha au PDF.',
  },
  errors: {
    share_failed: 'Ulichotuma hakikufika. Kitume tena, au kiongeze ukiwa hapa.',
    file_unreadable: 'Faili hili halikufunguka.',
    more_left_out: 'Mafaili mengine yaliyoachwa: {{more}}.',
    too_many_files: 'Weka mafaili yasiyozidi {{max}}.',
    one_file_only: 'Weka faili moja tu.',
    picker_stuck: 'Programu inaanza upya ili kufungua kamera na picha.',
  },
};
