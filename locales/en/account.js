export default {
  account: {
    languages: {
      en: 'English',
      sw: 'Kiswahili',
    },
    roles: {
      owner: 'Owner',
      garage: 'Garage',
      mechanic: 'Mechanic',
      driver: 'Driver',
      yard: 'Parking yard',
      supplier: 'Parts supplier',
      responder: 'Responder',
      admin: 'Administrator',
    },
    useAs: 'Use the app as',
    addRole: 'Add role',
    applications: 'My applications',
    deletedVehicles: 'Deleted vehicles',
    signIn: {
      headline: 'Your car’s papers, always with you',
      pitch: 'Reminders before they expire, trusted garages and help on the road.',
      title: 'Sign in or register',
      help: 'No password: we send you a code.',
      by: {
        phone: 'Phone',
        email: 'E-mail',
      },
    },
    code: {
      title: 'Enter your code',
      label: 'Six-digit code',
      life: 'It works for {{minutes}} minutes.',
      send: 'Send code',
      haveOne: 'I already have a code',
      resend: 'Send a new code',
      resendIn: 'New code in {{seconds}} s',
      resent: 'A new code is on its way.',
      otherPhone: 'Use another number',
      otherEmail: 'Use another address',
      delivery: {
        sms: 'We sent a code by SMS to {{to}}.',
        email: 'We sent a code to {{to}}. Look in the spam folder too.',
        terminal:
          'This server cannot send to {{to}}, so the code is printed in the server’s terminal.',
        earlier: 'Enter the code that you got for {{to}}.',
      },
    },
    proof: {
      title: 'One more step',
      unused: 'This number has an account that was not used for 90 days',
      removed: 'This contact was taken off an account',
      help: {
        email:
          'Numbers can change hands. If the account is yours, we send a second code to its e-mail address.',
        vehicle:
          'Numbers can change hands. If the account is yours, answer as you entered it in the app. You have only a few tries.',
        none: 'Numbers can change hands, so a code alone cannot open it. If it is yours, use its e-mail or a device that is still signed in, or ask the people who run this service.',
        spent:
          'No tries are left. If it is yours, use its e-mail or a device that is still signed in, or ask the people who run this service.',
        undo: 'It was done from a newly signed-in device. If that was not you, undo it: the contacts go back as they were, and the new devices are signed out.',
      },
      name: 'Your name on the account',
      plate: 'Plate of one of your vehicles',
      itsEmail: 'the account’s e-mail address',
      undo: 'Undo and sign in',
      afresh: 'Start a new account',
      afreshTitle: 'Start with an empty account?',
      afreshHelp:
        'This number will open the new account from now on. The old one is kept for its owner.',
      afreshNoUndo: 'You can then no longer undo the change.',
    },
    name: {
      welcome: 'Welcome',
      title: 'What should we call you?',
      label: 'Your name',
      help: 'Garages and drivers see it when you book.',
    },
    contact: {
      phone: 'Phone number',
      email: 'E-mail address',
      add: {
        phone: 'Add a phone number',
        email: 'Add an e-mail address',
      },
      change: {
        phone: 'Change your number',
        email: 'Change your e-mail',
      },
      now: 'Now {{contact}}',
      whySecond: 'A second way in, if you lose the first.',
      changeHelp:
        'We send a code to the new one. The old one then stops opening this account. If this device signed in less than a week ago, the old contact can undo this for a week.',
      remove: 'Remove {{contact}}',
      removeHelp:
        'It will no longer open this account or get its messages. If this device signed in less than a week ago, the old contact can undo this for a week.',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out of this device?',
      help: 'You will need a new code to see your papers here again.',
      unsent_one:
        '{{count}} change has not reached the server. It stays on this device only, until you sign in here again.',
      unsent_other:
        '{{count}} changes have not reached the server. They stay on this device only, until you sign in here again.',
      comparing:
        'The server lost recent changes, and this device may have the only copy. Your records stay here, out of sight, until you sign in here again.',
      everywhere: 'Sign out everywhere',
      everywhereTitle: 'Sign out on every device?',
      everywhereHelp:
        'This one too. Make sure that you can still get a code at your number or e-mail.',
    },
    ending: {
      signed_out_everywhere: {
        title: 'Your account was signed out on every device',
        help: 'Its papers and photos were removed from this one. Sign in to get them back.',
      },
      contact_restored: {
        title: 'A change of the account’s contacts was undone',
        help: 'Newly signed-in devices were signed out, and its papers and photos were removed from this one.',
      },
      account_deleted: {
        title: 'Your account has been deleted',
        help: 'Its papers, photos and any unsent changes were erased from this device.',
      },
      session_expired: {
        title: 'Your sign-in expired',
        help: 'It was not used for over a year. Nothing was erased. Sign in to carry on.',
      },
      session_unknown: {
        title: 'The server no longer knows this sign-in',
        help: 'It may have been restored from a backup. Nothing was erased here. Sign in with the same number or e-mail.',
      },
      session_ended: {
        title: 'You were signed out',
        help: 'Nothing was erased. Sign in to carry on.',
      },
      unsent_one: '{{count}} unsent change is kept here, and is sent when you sign in.',
      unsent_other: '{{count}} unsent changes are kept here, and are sent when you sign in.',
    },
    homeScreen: {
      title: 'Add this app to your Home Screen',
      help: 'Safari clears it after 7 days without a visit, and your papers then need the internet. Tap Share, then “Add to Home Screen”, and sign in there.',
    },
    settings: {
      title: 'Settings',
      language: 'Language',
      notifications: 'Notifications',
      leadDays: 'Days of warning',
      leadDaysHelp: '1 to 90 days before a deadline. You are reminded on the day too.',
      lostPhone: 'Lost a phone or SIM?',
      lostPhoneHelp:
        'First change or remove the lost number under Account, then sign out everywhere.',
      data: 'Your data',
      download: 'Download all my data',
      downloadIncomplete: 'The download will not be complete',
      downloadUnsent_one: '{{count}} change has not reached the server, so it will be missing.',
      downloadUnsent_other:
        '{{count}} changes have not reached the server, so they will be missing.',
      downloadAnyway: 'Download anyway',
      downloadHelp:
        'One zip file with your records, photos and PDFs. It can be large, so use Wi-Fi.',
    },
    switches: {
      remindersOnDevice: 'Reminders on this device',
      remindersBySms: 'Reminders by SMS',
      remindersByEmail: 'Reminders by e-mail',
      updatesBySms: 'Updates by SMS',
      requestsBySms: 'New requests by SMS',
    },
    switchHints: {
      remindersOnDevice: 'They always show in the app’s list.',
      remindersBySms: 'They arrive with no data bundle.',
      remindersByEmail: 'Before a paper expires or a service is due.',
      updatesBySms: 'When something that you booked moves on.',
      requestsBySms: 'When a customer asks for your services.',
    },
    deletion: {
      title: 'Delete account',
      action: 'Delete my account',
      lastQuestion: 'Delete your account for good?',
      confirm: 'Delete for good',
      final: 'This happens at once and cannot be undone.',
      goes: 'What is deleted',
      goesHelp:
        'Your name, contacts, vehicles, documents, history, files, locations and business profiles.',
      stays: 'What stays',
      staysHelp: 'Other people keep their bookings and payments with you, without your name.',
      unsent_one:
        '{{count}} change has not reached the server. It is in no download, and is erased too.',
      unsent_other:
        '{{count}} changes have not reached the server. They are in no download, and are erased too.',
    },
    credits: {
      title: 'Credits',
      places: 'Places: GeoNames',
      placesHelp: 'Tanzanian towns selected from geonames.org, under the licence CC BY 4.0.',
      font: 'Typeface: Montserrat',
      fontHelp: 'By the Montserrat Project Authors, under the SIL Open Font License 1.1.',
      icons: 'Icons: Ionicons',
      iconsHelp:
        'By Ionic, under the MIT licence. Vehicles are Material Design Icons, by Pictogrammers, under Apache 2.0.',
      swahili: 'Swahili',
      swahiliHelp: 'Model-written. No native speaker has reviewed it.',
    },
  },
  errors: {
    one_contact: 'Give either a phone number or an e-mail address.',
    code_invalid: 'Enter the six digits of the code.',
    code_wrong: 'This code is wrong. Check it and try again.',
    code_expired: 'This code has expired or was already used. Ask for a new one.',
    too_many_guesses: 'Too many wrong codes. Try again in {{minutes}} min.',
    too_many_codes:
      'Too many codes were asked for. Use one that you got, or try again in {{minutes}} min.',
    code_not_sent: 'The code could not be sent. Try again in a few minutes.',
    code_unconfirmed: 'We could not confirm that the code was sent. If none arrives, try again.',
    contact_unreachable: 'Messages to this contact are refused. Check it for a typing mistake.',
    sms_country: 'We cannot send SMS to this country. Use an e-mail address.',
    sms_codes_used_up:
      'No more SMS codes can be sent for now. Try again in an hour, or use an e-mail address.',
    proof_needed: 'This account was not used for 90 days, so it needs a second proof.',
    proof_wrong: 'These answers do not match the account. Tries left: {{left}}.',
    no_proof_left: 'This account cannot be opened this way. Go back and start again.',
    contact_removed: 'This contact was taken off an account in the last week.',
    undo_over: 'This change can no longer be undone.',
    ticket_expired: 'This took too long. Go back and ask for a new code.',
    contact_taken: 'This contact belongs to another account. Remove it there first.',
    contact_change_recent:
      'A phone number or e-mail of this account was changed less than a week ago. Delete the account when that week is over, or on a device that has been signed in for longer.',
    last_contact: 'This is your only way to sign in. Add another first.',
  },
};
