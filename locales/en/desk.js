export default {
  deskTabs: {
    desk: 'Desk',
    status: 'Status',
  },
  support: {
    lostSim: 'Lost your SIM?',
    contact: 'Support: {{contact}}',
  },
  account: {
    ending: {
      account_suspended: {
        title: 'Your account is suspended',
        help: 'Nothing was erased. Ask support why.',
      },
    },
  },
  lostSim: {
    replace: {
      title: 'Get the same number back',
      help: 'Ask your network to block the lost SIM and replace it. Then sign in as usual.',
    },
    email: {
      title: 'Use your e-mail or another device',
      help: 'Sign in with the account’s e-mail, or use a device that is still signed in. Then change your number under Account.',
    },
    ask: {
      title: 'Or ask for a new number',
      help: 'Whoever runs this service can put a new number on your account. It takes {{days}} days, so that nobody can take your account unnoticed. Your records stay safe meanwhile.',
    },
  },
  newContact: {
    title: 'A new contact',
    waits:
      'Support was asked to give your account the contact {{hint}}. From {{date}}, whoever has it can sign in and see your papers. If you asked for this, do nothing.',
    stop: 'This was not me: stop it',
    stopped: 'Stopped. Your contacts stay as they are.',
    none: 'No change is waiting',
    noneHelp: 'Your number and e-mail are shown under Account.',
  },
  reviewReport: {
    action: 'Report',
    help: 'Say what is wrong with this review. An admin reads it. Its author is not told who reported it.',
    done: 'Reported. An admin will read it.',
    hidden:
      'An admin has hidden this review. Only you see it, and it does not count in the rating.',
  },
  desk: {
    findAccount: 'Find an account',
    find: 'Find',
    contact: 'Number or e-mail',
    noAccount: 'No account has this contact. Ask the caller for another.',
    hadNumber: 'Had this number before',
    unnamed: 'No name',
    record: 'Record of acts',
    earlier: 'Earlier acts',
    noActs: 'Nothing yet',
    noActsHelp: 'What admins do at the desk is listed here, with who and why.',
    facts: {
      phone: 'Phone',
      email: 'E-mail',
      formerPhone: 'Former number',
      createdAt: 'Joined',
      lastUsedAt: 'Last used',
    },
    suspendedSince: 'Suspended since {{date}}.',
    contactWaits: 'The account gets {{contact}} on {{at}}, unless its holder objects.',
    give: {
      action: 'Give a new contact',
      help: 'Whoever has this contact can open the account’s papers. Under Reason, write how you know that the caller is its holder. The account’s devices and contacts are told, and have at least {{days}} days to object.',
    },
    cancel: {
      action: 'Cancel the new contact',
      help: 'The account keeps the contacts that it has.',
    },
    suspend: {
      action: 'Suspend',
      help: 'The account is signed out and cannot sign in. Nothing is erased. Its businesses leave search, and their open jobs end.',
    },
    reinstate: {
      action: 'Reinstate',
      help: 'The account can sign in again, and its businesses return to search.',
    },
    hide: {
      action: 'Hide',
      help: 'The review leaves the profile and the rating. Its author is told your reason.',
    },
    keep: {
      action: 'Keep',
      help: 'The review stays, and its reports are closed.',
    },
    show: {
      action: 'Show again',
      help: 'The review returns to the profile and the rating.',
    },
    acts: {
      contactAsked: 'New contact asked for',
      contactGiven: 'New contact given',
      contactCancelled: 'New contact cancelled',
      contactObjected: 'The holder objected',
      contactDropped: 'New contact dropped: it or the account changed meanwhile',
      suspended: 'Suspended',
      reinstated: 'Reinstated',
      reviewHidden: 'Review hidden',
      reviewKept: 'Review kept',
      placeAdded: 'Place added',
      testSent: 'Test message',
    },
    reviews: {
      title: 'Reported reviews',
      reported: 'Reported',
      hidden: 'Hidden',
      reports: 'Reports: {{total}}',
      none: 'No reviews here',
      noneHelp: 'You get a notice when someone reports one.',
    },
    place: {
      title: 'Add a place',
      name: 'Name',
      district: 'District (optional)',
      position: 'Position',
      positionHint: 'Copy it from a map, such as -6.7831, 39.2236',
    },
    state: {
      ok: 'Good',
      failing: 'Failing',
      untried: 'Not tried yet',
      off: 'Not set up',
      old: 'Old',
      none: 'None yet',
    },
    status: {
      sms: 'SMS',
      email: 'E-mail',
      work: 'Background work',
      disk: 'Disk',
      backup: 'Last backup',
      sent: 'Sent in 24 hours',
      failed: 'Failed tries in 24 hours',
      waiting: 'Waiting',
      lastTry: 'Last try',
      room: '{{free}} GB free of {{total}} GB',
      offHelp: 'Nothing is sent. Codes are only printed in the server’s terminal.',
      notReady:
        'Part of the service is failing. People may be unable to sign in, save or be reminded.',
    },
    test: {
      title: 'Send a test message',
      send: 'Send',
      sent: 'The gateway took it. Check that it arrives.',
      held: 'The gateway has no link to the network',
      not_taken: 'The gateway did not take it',
      refused: 'The gateway refused this recipient',
      unconfirmed: 'The gateway did not answer',
    },
  },
  notices: {
    newContactAsked:
      'On {{date}} your account gets the new contact {{hint}}. Not you? Tap to stop it.',
    newContactGiven: 'Support has given your account the contact {{hint}}.',
    newContactObjected: 'An account’s holder has objected to a new contact.',
    reviewReported: 'A review has been reported.',
    reviewHidden: 'An admin has hidden your review: {{reason}}',
  },
  errors: {
    account_suspended: 'This account is suspended. Nothing was erased. Ask support why.',
    admin_account: 'An admin’s account cannot be changed at the desk.',
    suspended_first: 'This account is suspended. Reinstate it first.',
    contact_of_admin: 'This contact is, or lately was, an admin’s.',
    contact_waits: 'Another new contact is waiting. Cancel it first.',
    nothing_to_stop: 'No change is waiting. Check your contacts under Account.',
    own_review_decision: 'Another admin must decide on a review by you or of your business.',
    no_sender: 'No sender is set up for this kind of message.',
    outside_tanzania:
      'This position is outside Tanzania. The latitude comes first, with a minus sign.',
    position_unreadable: 'Give two numbers, such as -6.7831, 39.2236.',
  },
};
