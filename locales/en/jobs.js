export default {
  jobs: {
    open: 'Current',
    ended: 'Past',
    unpaid: 'Not paid',
    showMore: 'Show {{hidden}} more',
    asOf: 'As it was on {{at}}. It may have changed since.',
    noneEnded: 'Nothing has ended yet',
    needsOwnVehicle: 'This needs a vehicle of your own.',
    noneOpen: 'Nothing is booked, reserved or ordered. Start under Services.',
    everything: 'Current and past',
    period: '{{start}} to {{end}}',
    keep: 'No, go back',
    owner_gone: 'The customer has closed their account.',
    provider_gone: 'This provider is no longer available.',
    formerCustomer: 'Former customer',
    formerProvider: 'Former provider',
    undo: {
      ask: 'Take back the last step',
      title: 'Take back “{{undone}}”?',
      message:
        'It goes back to “{{status}}”, and the customer is told. A payment or service record that this step made is removed.',
      confirm: 'Take it back',
      trace: '“{{undone}}” was taken back on {{at}}.',
    },
    correctMethod: 'Correct how it was paid',
    correctCheckOut: 'Correct the time it left',
    correctedMethod: 'Payment corrected on {{at}}. It was: {{method}}.',
    correctedCheckOut: 'Check-out corrected on {{at}}. It was: {{time}}, {{amount}}.',
  },
  notices: {
    stepUndone: '{{business}} took back "{{undone}}". The status is "{{status}}" again.',
    paymentCorrected:
      '{{business}} corrected the record of your payment: {{amountTzs}}, {{method}}.',
  },
  errors: {
    undo_too_late: 'This step can no longer be taken back.',
    undo_taken: 'This step cannot be taken back: its time or place has gone to another job.',
    undo_paid: 'This step cannot be taken back: a payment has been recorded.',
    undo_quoted: 'This step cannot be taken back: a quote has been sent.',
    undo_reviewed: 'This step cannot be taken back: the customer has written a review.',
    undo_record_changed:
      'This step cannot be taken back: the customer has added to its service record.',
    check_out_time_range:
      'Give a time after the check-in, and no later than the check-out was recorded.',
    too_many_corrections: 'This payment has been corrected too many times.',
    too_many_open_jobs: 'You already have {{limit}} of these open. Finish or cancel one first.',
  },
};
