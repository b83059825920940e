export const remindersRoutes = [
  { name: 'Notices', path: 'notices', folder: 'account' },
  {
    name: 'ReminderForm',
    path: 'reminders/:reminderId?',
    folder: 'owner',
    tour: { vehicleId: ':vehicle' },
  },
  { overlay: true, bundled: () => require('../../context/Notifiers') },
];
