export default {
  codeMessage: {
    signIn: {
      subject: 'Your Gari Langu sign-in code',
      text: '{{code}} is your Gari Langu sign-in code. It works for {{minutes}} minutes. Never share it, even with a garage or our staff.',
    },
    newContact: {
      subject: 'Confirm your new contact for Gari Langu',
      text: '{{code}} is the code to add this contact to a Gari Langu account. It works for {{minutes}} minutes. Never share it.',
    },
  },
  contactChanged: {
    subject: 'The contacts of your Gari Langu account have changed',
    text: 'A number or e-mail of your Gari Langu account was added, changed or removed. Not you? Check Account in the app, then choose Sign out everywhere.',
  },
};
