export default {
  codeMessage: {
    signIn: {
      subject: 'Msimbo wako wa kuingia Gari Langu',
      text: '{{code}} ni msimbo wako wa kuingia Gari Langu. Unatumika kwa dakika {{minutes}}. Usimpe mtu yeyote, hata gereji au wafanyakazi wetu.',
    },
    newContact: {
      subject: 'Thibitisha mawasiliano yako mapya ya Gari Langu',
      text: '{{code}} ni msimbo wa kuongeza mawasiliano haya kwenye akaunti ya Gari Langu. Unatumika kwa dakika {{minutes}}. Usimpe mtu yeyote.',
    },
  },
  contactChanged: {
    subject: 'Mawasiliano ya akaunti yako ya Gari Langu yamebadilika',
    text: 'Namba au barua pepe ya akaunti yako ya Gari Langu imeongezwa, imebadilishwa au imeondolewa. Si wewe? Kagua Akaunti, kisha chagua Toka kwenye vifaa vyote.',
  },
};
