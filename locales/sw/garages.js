export default {
  errors: {
    closes_before_opens: 'Kufunga kuwe baada ya kufungua. Andika saa 11 jioni kama 17:00.',
    slot_longer_than_day: 'Muda wa miadi lazima utoshe ndani ya kila siku ya kazi.',
    too_many_services: 'Gereji inaweza kuorodhesha hadi huduma 40.',
    last_service: 'Bakiza angalau huduma moja ili wamiliki waweze kuweka miadi.',
  },
};
