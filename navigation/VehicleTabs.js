import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { DocumentsTab } from '../components/owner/papers/DocumentsTab';
import { RecordNotHere } from '../components/owner/vehicles/RecordNotHere';
import { SegmentedTabBar } from '../components/ui/SegmentedTabBar';
import { isOpen } from '../domain/records/reminders.js';
import { useVehicleStanding } from '../hooks/owner/usePapers';
import { useReminders } from '../hooks/owner/useReminders';
import VehicleDetailScreen from '../screens/owner/VehicleDetailScreen';
import { lazyComponent } from './lazyComponent';

const Tabs = createBottomTabNavigator();
const screenOptions = { headerShown: false, tabBarPosition: 'top' };

const lazyTab = (load, name) =>
  lazyComponent(async () => ({ default: (await load())[name] }), { bare: true });
const HistoryTab = lazyTab(() => import('../components/owner/history/HistoryTab'), 'HistoryTab');
const RemindersTab = lazyTab(
  () => import('../components/owner/reminders/RemindersTab'),
  'RemindersTab',
);

export default function VehicleTabs({ route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const standing = useVehicleStanding(vehicleId);
  const openReminders = useReminders(vehicleId).filter(isOpen);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;

  const tab = (name, Content, title, count) => (
    <Tabs.Screen name={name} options={{ title, tabBarBadge: count }}>
      {() => <Content vehicleId={vehicleId} />}
    </Tabs.Screen>
  );
  return (
    <VehicleDetailScreen standing={standing}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={screenOptions}
        tabBar={(props) => <SegmentedTabBar {...props} />}
      >
        {tab('Documents', DocumentsTab, t('vehicles.tabs.documents'), standing.series.length)}
        {standing.isOwner &&
          tab('History', HistoryTab, t('vehicles.tabs.history'), standing.serviceRecords.length)}
        {tab('Reminders', RemindersTab, t('vehicles.tabs.reminders'), openReminders.length)}
      </Tabs.Navigator>
    </VehicleDetailScreen>
  );
}
