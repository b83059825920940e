export default {
  pages: {
    gone: 'This link does not open anything. Check that it is whole, or ask for a new one.',
  },
};
