import EmergencyScreen from '../../screens/owner/EmergencyScreen';
import { lazyComponent } from '../lazyComponent';
import { loadFromChunk } from '../loadFromChunk';

const AskForHelp = lazyComponent(() => loadFromChunk('owner', 'AskForHelp'), {
  silent: true,
});

export const emergenciesRoutes = [
  {
    name: 'Emergency',
    path: 'emergency',
    // Not lazy: the calls have to open with no network.
    component: () => <EmergencyScreen AskForHelp={AskForHelp} />,
  },
  { name: 'EmergencyRequest', path: 'emergencies/:id', chunk: 'owner' },
  {
    name: 'MyEmergencies',
    path: 'emergencies',
    chunk: 'owner',
    activity: { label: 'emergencies.requests', icon: 'warning-outline' },
  },
  {
    name: 'ResponderConsole',
    path: 'responder',
    chunk: 'responder',
    tab: { role: 'responder', order: 1, icon: 'radio-outline', label: 'emergencies.tab' },
  },
  {
    name: 'ResponderEmergencies',
    path: 'responder/jobs',
    chunk: 'responder',
    tab: { role: 'responder', order: 2, icon: 'list-outline', label: 'emergencies.jobs' },
  },
  { overlay: () => require('../../context/EmergencyWatch') },
];
