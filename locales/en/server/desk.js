export default {
  deskMessage: {
    asked: {
      subject: 'Someone asked to move your Gari Langu account',
      text: 'Your Gari Langu account gets a new number or e-mail on {{date}}. Not you? Sign in before then, open Notifications and stop it.',
    },
    given:
      'Support has given your Gari Langu account a new number or e-mail. You can now sign in with it. Not you? Contact support at once.',
    suspended: {
      subject: 'Your Gari Langu account is suspended',
      text: 'Your Gari Langu account is suspended. Nothing was erased. Ask support why.',
    },
    reinstated: {
      subject: 'Your Gari Langu account is open again',
      text: 'Your Gari Langu account is open again. Sign in to carry on.',
    },
    test: 'This is a test message from Gari Langu.',
  },
};
