export default {
  deskMessage: {
    asked: {
      subject: 'Kuna ombi la kuhamisha akaunti yako ya Gari Langu',
      text: 'Akaunti yako ya Gari Langu itapata namba au barua pepe mpya {{date}}. Si wewe? Ingia kabla ya hapo, fungua Arifa na uzuie.',
    },
    given:
      'Akaunti yako ya Gari Langu imepewa namba au barua pepe mpya. Sasa unaweza kuingia nayo. Si wewe? Wasiliana na huduma kwa wateja mara moja.',
    suspended: {
      subject: 'Akaunti yako ya Gari Langu imesimamishwa',
      text: 'Akaunti yako ya Gari Langu imesimamishwa. Hakuna kilichofutwa. Uliza sababu kwa huduma kwa wateja.',
    },
    reinstated: {
      subject: 'Akaunti yako ya Gari Langu imerejeshwa',
      text: 'Akaunti yako ya Gari Langu imerejeshwa. Ingia ili uendelee.',
    },
    test: 'Huu ni ujumbe wa majaribio kutoka Gari Langu.',
  },
};
