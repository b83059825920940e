export default {
  codeMessage: {
    signIn: {
      subject: 'Msimbo wako wa kuingia Gari Langu',
      text: '{{code}} ni msimbo wako wa kuingia Gari Langu. Unatumika kwa dakika {{minutes}}. Usimpe mtu yeyote, hata gereji au wafanyakazi wetu.',
    },
    secondProof: {
      subject: 'Thibitisha kuingia Gari Langu',
      text: '{{code}} unamruhusu mwenye namba yako ya simu kuingia akaunti yako ya Gari Langu, kwa dakika {{minutes}}. Kama si wewe, usimpe mtu yeyote.',
    },
    newContact: {
      subject: 'Thibitisha mawasiliano yako mapya ya Gari Langu',
      text: '{{code}} ni msimbo wa kuongeza mawasiliano haya kwenye akaunti ya Gari Langu. Unatumika kwa dakika {{minutes}}. Usimpe mtu yeyote.',
    },
  },
  contactChanged: {
    subject: 'Mawasiliano ya akaunti yako ya Gari Langu yamebadilika',
    text: 'Namba au barua pepe ya akaunti yako ya Gari Langu imeongezwa, imebadilishwa au imeondolewa. Si wewe? Kagua Akaunti, kisha chagua Toka kwenye vifaa vyote.',
    undo: 'Mawasiliano haya yameondolewa kwenye akaunti yako ya Gari Langu. Si wewe? Ingia kwa kuyatumia ndani ya siku 7, kisha chagua Tengua.',
    released:
      'Mtu ameanza akaunti mpya ya Gari Langu kwa namba yako ya simu, kwa hiyo imeondolewa kwenye yako. Kumbukumbu zako ziko salama: ingia kwa barua pepe hii.',
  },
};
