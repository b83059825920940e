export const emergenciesRoutes = [
  {
    name: 'Emergency',
    path: 'emergency',
    // Not lazy: the calls have to open with no network.
    bundled: () => require('../EmergencyRoute'),
    // The owner would be led on to the request that is open.
    tour: { as: 'mechanic' },
  },
  {
    name: 'EmergencyRequest',
    path: 'emergencies/:id',
    folder: 'owner',
    tour: { id: ':emergency' },
  },
  {
    name: 'MyEmergencies',
    path: 'emergencies',
    folder: 'owner',
    activity: { label: 'emergencies.requests', icon: 'warning-outline' },
  },
  {
    name: 'ResponderConsole',
    path: 'responder',
    folder: 'responder',
    tab: { role: 'responder', order: 1, icon: 'radio-outline', label: 'emergencies.tab' },
  },
  {
    name: 'ResponderEmergencies',
    path: 'responder/jobs',
    folder: 'responder',
    tab: { role: 'responder', order: 2, icon: 'list-outline', label: 'emergencies.jobs' },
  },
  { overlay: true, bundled: () => require('../../context/EmergencyWatch') },
];
