import EmergencyScreen from '../../screens/owner/EmergencyScreen';
import { lazyComponent } from '../lazyComponent';

const AskForHelp = lazyComponent(() => import('../../components/owner/emergency/AskForHelp'), {
  silent: true,
});

export const emergencyRoutes = [
  {
    name: 'Emergency',
    path: 'emergency',
    // Not lazy: the calls have to open with no network.
    component: () => <EmergencyScreen AskForHelp={AskForHelp} />,
  },
  {
    name: 'EmergencyRequest',
    path: 'emergencies/:id',
    load: () => import('../../screens/owner/EmergencyRequestScreen'),
  },
  {
    name: 'MyEmergencies',
    path: 'emergencies',
    load: () => import('../../screens/owner/MyEmergenciesScreen'),
    activity: { label: 'emergency.requests', icon: 'warning-outline' },
  },
  {
    name: 'ResponderConsole',
    path: 'responder',
    load: () => import('../../screens/responder/ResponderConsoleScreen'),
    tab: { role: 'responder', order: 1, icon: 'radio-outline', label: 'emergency.tab' },
  },
  {
    name: 'ResponderJobs',
    path: 'responder/jobs',
    load: () => import('../../screens/responder/ResponderJobsScreen'),
    tab: { role: 'responder', order: 2, icon: 'list-outline', label: 'emergency.jobs' },
  },
  { overlay: () => require('../../context/EmergencyWatch') },
];
