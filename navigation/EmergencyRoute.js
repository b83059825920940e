import { lazyComponent } from '../components/ui/lazyComponent';
import EmergencyScreen from '../screens/owner/EmergencyScreen';
import { loadEntry } from './loadEntry';

const AskForHelp = lazyComponent(() => loadEntry({ folder: 'owner', file: 'AskForHelp' }), {
  silent: true,
});

/** The calls are in the first download, and the request for a responder follows. */
export default function EmergencyRoute() {
  return <EmergencyScreen AskForHelp={AskForHelp} />;
}
