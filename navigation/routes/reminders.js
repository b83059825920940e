export const remindersRoutes = [
  { name: 'Notices', path: 'notices', load: () => import('../../screens/account/NoticesScreen') },
  {
    name: 'ReminderForm',
    path: 'reminders/:reminderId?',
    load: () => import('../../screens/owner/ReminderFormScreen'),
  },
  { overlay: () => require('../../context/Notifiers') },
];
