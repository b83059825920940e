export const remindersRoutes = [
  { name: 'Notices', path: 'notices', chunk: 'owner' },
  { name: 'ReminderForm', path: 'reminders/:reminderId?', chunk: 'owner' },
  { overlay: () => require('../../context/Notifiers') },
];
