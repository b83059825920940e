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
};
