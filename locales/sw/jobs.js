export default {
  jobs: {
    open: 'Za sasa',
    ended: 'Zilizopita',
    unpaid: 'Hazijalipwa',
    showMore: 'Onyesha {{hidden}} zaidi',
    asOf: 'Ilivyokuwa {{at}}. Huenda imebadilika tangu wakati huo.',
    noneEnded: 'Hakuna iliyokwisha bado',
    needsOwnVehicle: 'Unahitaji gari lako mwenyewe kwa hili.',
    noneOpen: 'Huna miadi, nafasi wala oda kwa sasa. Anzia kwenye Huduma.',
    everything: 'Za sasa na zilizopita',
    period: '{{start}} hadi {{end}}',
    keep: 'Hapana, rudi',
    owner_gone: 'Mteja amefunga akaunti yake.',
    provider_gone: 'Mtoa huduma huyu hapatikani tena.',
    formerCustomer: 'Mteja wa zamani',
    formerProvider: 'Mtoa huduma wa zamani',
    undo: {
      ask: 'Tengua hatua ya mwisho',
      title: 'Utengue “{{undone}}”?',
      message:
        'Itarudi kuwa “{{status}}”, na mteja ataarifiwa. Malipo au rekodi ya huduma iliyotokana na hatua hii itaondolewa.',
      confirm: 'Tengua',
      trace: '“{{undone}}” ilitenguliwa {{at}}.',
    },
    correctMethod: 'Sahihisha njia ya malipo',
    correctCheckOut: 'Sahihisha muda wa kutoka',
    correctedMethod: 'Malipo yalisahihishwa {{at}}. Awali: {{method}}.',
    correctedCheckOut: 'Muda wa kutoka ulisahihishwa {{at}}. Awali: {{time}}, {{amount}}.',
  },
  notices: {
    stepUndone: '{{business}} ametengua "{{undone}}". Hali imerudi kuwa "{{status}}".',
    paymentCorrected: '{{business}} amesahihisha rekodi ya malipo yako: {{amountTzs}}, {{method}}.',
  },
  errors: {
    undo_too_late: 'Hatua hii haiwezi kutenguliwa tena.',
    undo_taken: 'Hatua hii haiwezi kutenguliwa: muda au nafasi yake imechukuliwa na kazi nyingine.',
    undo_paid: 'Hatua hii haiwezi kutenguliwa: malipo yamesharekodiwa.',
    undo_quoted: 'Hatua hii haiwezi kutenguliwa: makadirio ya bei yameshatumwa.',
    undo_reviewed: 'Hatua hii haiwezi kutenguliwa: mteja ameshaandika maoni.',
    undo_record_changed:
      'Hatua hii haiwezi kutenguliwa: mteja ameongeza taarifa kwenye rekodi yake ya huduma.',
    check_out_time_range:
      'Weka muda ulio baada ya kuingia, na usiozidi wakati kutoka kuliporekodiwa.',
    too_many_corrections: 'Malipo haya yamesahihishwa mara nyingi mno.',
    too_many_open_jobs: 'Tayari una {{limit}} zinazoendelea. Maliza au ghairi moja kwanza.',
  },
};
