export default {
  historyFile: {
    garageId: 'Garage ID',
    attested: 'Confirmation',
    odometer: 'Odometer over time',
    travelled: 'Total distance',
    replaced:
      'The owner says that the odometer was replaced on {{date}} at {{old}}, by one showing {{km}}.',
    backwards: 'The reading of {{date}} is lower than an earlier one.',
    source:
      'A record marked “Confirmed by garage” has the date, reading and work that the garage entered. Where the owner’s differ, the garage’s are beside them. Costs and all other records are the owner’s own.',
    made: 'Made with {{app}} on {{date}}',
    page: 'Page {{page}} of {{pages}}',
  },
  recordsFile: {
    column: {
      plate: 'Plate',
      entry: 'Entry',
      date: 'Date',
      ends: 'Expires or due',
      description: 'Description',
      odometerKm: 'Odometer (km)',
      amountTzs: 'Amount (TSh)',
      number: 'Number',
      from: 'Issuer or garage',
      note: 'Note',
      file: 'File',
    },
    entry: {
      vehicles: 'Vehicle',
      assignments: 'Driver',
      faults: 'Fault',
      'offered-papers': 'Paper sent by a driver',
      'document-pages': 'Further page',
      'service-records': 'Service',
      receipts: 'Receipt',
      'odometer-readings': 'Odometer reading',
      reminders: 'Reminder',
    },
    page: 'page {{page}}',
  },
};
