import { Dashboard } from '../../components/garage/bookings/Dashboard';
import { ProviderGate } from '../../components/providers/ProviderGate';

export default function GarageDashboardScreen() {
  return (
    <ProviderGate servesJobs role="garage">
      {(garage) => <Dashboard garage={garage} />}
    </ProviderGate>
  );
}
