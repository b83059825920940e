export default {
  sales: {
    start: 'I have sold it',
    mark: 'Mark as sold',
    markHelp:
      'Its reminders, shares, drivers and links end. You can still read its record under Account, in Past vehicles. Next you can pass the record to the buyer.',
    date: 'Date of sale',
    reading: 'Odometer at the sale',
    readingHelp: 'Optional. The buyer’s cost per km starts here.',
    seeJobs: 'See what is open',
    past: 'Past vehicles',
    none: 'No past vehicles',
    noneHelp:
      'When you sell a vehicle, choose “I have sold it” where you edit it. Its record stays here.',
    soldOn: 'Sold on {{date}}',
    nothingKept: 'Nothing was entered here',
    passOn: 'Pass the record to the buyer',
    passOnHelp:
      'They get the services as you worded them, the readings, and the inspection and service deadlines. Never your name, insurance, other papers, money or drivers. Once they accept, it cannot be undone.',
    withCosts: 'With what services cost',
    withReceipts: 'With service receipts',
    receiptsHelp: 'A receipt may show your name and what you paid.',
    handedOver: 'The buyer has taken over the record. This is your own copy.',
    undo: 'Undo the sale',
    undoTitle: 'Is the vehicle yours again?',
    undoHelp:
      'Its reminders come back, and an offer to a buyer is withdrawn. Add its drivers, shares and links again if you need them.',
    purchase: {
      add: 'Add when you bought it',
      date: 'Date of purchase',
      reading: 'Odometer at purchase',
      help: 'Its costs and cost per km count from this day.',
      before: '{{amount}} before the purchase, not counted',
    },
  },
  invitations: { accepted: { sale: 'The vehicle is yours. Add its insurance next.' } },
  notices: {
    invited_sale:
      'The seller of {{plate}} offers you its record. If you have added that plate, the record joins your vehicle.',
  },
  errors: {
    vehicle_sold: 'This vehicle is marked as sold, so its record takes no changes.',
    sale_has_open_jobs:
      'This vehicle has an open booking, hire, parking place or call for help. Finish or cancel it first.',
    sale_waits_for_seller:
      'The seller still has a job open for this vehicle. Ask them to end it, then accept again.',
    sale_taken_over: 'The buyer has already taken over this vehicle’s record.',
    sold_before_purchase: 'This is before the date of purchase.',
  },
};
