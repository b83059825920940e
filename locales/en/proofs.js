export default {
  proofs: {
    title: 'Page for a buyer',
    hint: 'A link and QR code that let a buyer check the history',
    shows:
      'Whoever has the link sees the vehicle, its odometer over time, and each service in the words that you wrote. They also see what garages confirmed, and readings lowered or removed after their first week.',
    hides: 'Your name, contacts, papers, drivers and income are not on it.',
    withCosts: 'Show costs and receipts',
    withCostsHelp: 'A receipt may carry your name or phone number.',
    make: 'Make a link',
    lasts: 'It lasts {{days}} days. You see the page before you share it.',
    unsent: 'Some changes to this vehicle have not been sent yet, and are not on the page.',
    ownerOnly: 'Only the owner can show this vehicle to a buyer',
    link: { plain: 'Without costs', costs: 'With costs and receipts' },
    until: 'Works until {{date}}.',
    see: 'See the page',
    seeFirst: 'See the page first. Then you can share it.',
    qr: 'QR code of the link',
    share: 'Share the link',
    message: 'The service history of {{vehicle}}: {{url}}',
    copied: 'Link copied',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this link?',
    withdrawHelp: 'It stops working for everyone at once, also in a PDF or a printed QR code.',
    withdrawn: 'Link withdrawn',
    late: {
      title: 'A buyer would see this change',
      reading:
        'This reading is more than a week old. If you show this vehicle’s page to a buyer, it will say that the reading was {{km}} on {{date}}.',
      identity:
        'This vehicle was added more than a week ago. If you show its page to a buyer, it will also say what was here before: {{was}}.',
      replaced:
        'If you show this vehicle’s page to a buyer, it will say that the odometer was replaced.',
      import:
        'This import is more than a week old, so a page for a buyer will show its readings as removed.',
      confirm: 'Change it',
    },
  },
  errors: { too_many_links: 'This vehicle has 20 links already. Withdraw one first.' },
};
