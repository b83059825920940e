export default {
  moneyFile: {
    entries: 'Rekodi',
    months: 'Miezi',
    key: 'Mwezi',
    date: 'Tarehe',
    plate: 'Namba ya gari',
    kind: 'Aina',
    incomeTzs: 'Mapato (TSh)',
    costTzs: 'Matumizi (TSh)',
    netTzs: 'Baki (TSh)',
    litre: 'Lita',
    kg: 'Gesi (kg)',
    odometerKm: 'Kilomita (km)',
    driver: 'Dereva',
    note: 'Maelezo',
  },
  recordsFile: {
    notReceived: 'Hesabu, haijapokelewa',
    entry: {
      rates: 'Kiwango cha hesabu',
      'excused-days': 'Siku zilizosamehewa',
      expenses: 'Matumizi',
      'hand-ins': 'Hesabu',
    },
  },
};
