export default {
  claims: {
    page: {
      keep: 'Keep this in my vehicle’s record',
      help: 'Sign in with your phone number, and Gari Langu keeps this job, confirmed by the garage.',
    },
  },
};
