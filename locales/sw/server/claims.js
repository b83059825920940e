export default {
  claims: {
    page: {
      keep: 'Hifadhi hii kwenye rekodi ya gari langu',
      help: 'Ingia kwa namba yako ya simu, na Gari Langu itahifadhi kazi hii, ikiwa imethibitishwa na gereji.',
    },
  },
};
