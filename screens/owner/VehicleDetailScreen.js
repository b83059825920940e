import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/owner/history/Timeline';
import { MoneyTab } from '../../components/owner/money/MoneyTab';
import { DocumentsTab } from '../../components/owner/papers/DocumentsTab';
import { RemindersTab } from '../../components/owner/reminders/RemindersTab';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { SegmentedTabBar } from '../../components/ui/SegmentedTabBar';
import { tabLayout } from '../../components/ui/tabLayout';
import { may } from '../../domain/records/access.js';
import { isOpen } from '../../domain/records/reminders.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';
import { useReminders } from '../../hooks/owner/useReminders';
import { VehicleFrame } from '../../components/owner/vehicles/VehicleFrame';

const Tabs = createBottomTabNavigator();
const screenOptions = { headerShown: false, tabBarPosition: 'top' };

export default function VehicleDetailScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const standing = useVehicleStanding(vehicleId);
  const openReminders = useReminders(vehicleId).filter(isOpen);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;

  const keeps = may(standing.access, 'keep');
  // Four tabs leave a small phone room for one count.
  const tab = (name, Content, title, count) => (
    <Tabs.Screen name={name} options={{ title, tabBarBadge: count }}>
      {() => <Content vehicleId={vehicleId} />}
    </Tabs.Screen>
  );
  return (
    <VehicleFrame standing={standing}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={screenOptions}
        screenLayout={tabLayout}
        tabBar={(props) => <SegmentedTabBar {...props} />}
      >
        {tab('Documents', DocumentsTab, t('vehicles.tabs.documents'))}
        {keeps && tab('History', Timeline, t('vehicles.tabs.history'))}
        {keeps && tab('Money', MoneyTab, t('money.title'))}
        {tab('Reminders', RemindersTab, t('vehicles.tabs.reminders'), openReminders.length)}
      </Tabs.Navigator>
    </VehicleFrame>
  );
}
