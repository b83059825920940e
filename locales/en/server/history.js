export default {
  historyFile: {
    garageId: 'Garage ID',
    odometer: 'Odometer over time',
    travelled: 'Total distance',
    replaced:
      'The owner says that the odometer was replaced on {{date}} at {{old}}, by one showing {{km}}.',
    backwards: 'The reading of {{date}} is lower than an earlier one.',
    source:
      'A record marked “Confirmed by garage” was entered by the garage that did the work, and has not been changed since. All others are the owner’s own.',
    made: 'Made with {{app}} on {{date}}',
    page: 'Page {{page}} of {{pages}}',
  },
};
