export default {
  codeMessage: {
    signIn: {
      subject: 'Your Gari Langu sign-in code',
      text: '{{code}} is your Gari Langu sign-in code. It works for {{minutes}} minutes. Never share it, even with a garage or our staff.',
    },
    secondProof: {
      subject: 'Confirm a sign-in to Gari Langu',
      text: '{{code}} lets whoever has your phone number into your Gari Langu account, for {{minutes}} minutes. If that is not you, give it to nobody.',
    },
    newContact: {
      subject: 'Confirm your new contact for Gari Langu',
      text: '{{code}} is the code to add this contact to a Gari Langu account. It works for {{minutes}} minutes. Never share it.',
    },
  },
  contactChanged: {
    subject: 'The contacts of your Gari Langu account have changed',
    text: 'A number or e-mail of your Gari Langu account was added, changed or removed. Not you? Check Account in the app, then choose Sign out everywhere.',
    undo: 'This contact was taken off your Gari Langu account. Not you? Sign in with it within 7 days and choose Undo.',
    released:
      'Someone has started a new Gari Langu account with your phone number, so it was taken off yours. Your records are safe: sign in with this e-mail address.',
  },
};
