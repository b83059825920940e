import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { HistoryTab } from '../components/owner/history/HistoryTab';
import { DocumentsTab } from '../components/owner/papers/DocumentsTab';
import { RemindersTab } from '../components/owner/reminders/RemindersTab';
import { RecordNotHere } from '../components/owner/vehicles/RecordNotHere';
import { SegmentedTabBar } from '../components/ui/SegmentedTabBar';
import { isOpen } from '../domain/records/reminders.js';
import { useVehicleStanding } from '../hooks/owner/usePapers';
import { useReminders } from '../hooks/owner/useReminders';
import VehicleDetailScreen from '../screens/owner/VehicleDetailScreen';

const Tabs = createBottomTabNavigator();
const screenOptions = { headerShown: false, tabBarPosition: 'top' };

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
