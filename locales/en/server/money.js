export default {
  moneyFile: {
    entries: 'Entries',
    months: 'Months',
    key: 'Month',
    date: 'Date',
    plate: 'Plate',
    kind: 'Kind',
    incomeTzs: 'Income (TSh)',
    costTzs: 'Cost (TSh)',
    netTzs: 'Left (TSh)',
    litre: 'Litres',
    kg: 'Gas (kg)',
    odometerKm: 'Odometer (km)',
    driver: 'Driver',
    note: 'Note',
  },
  recordsFile: {
    notReceived: 'Hand-in, not received',
    entry: {
      rates: 'Hand-in rate',
      'excused-days': 'Excused days',
      expenses: 'Cost',
      'hand-ins': 'Hand-in',
    },
  },
};
