import { Dashboard } from '../../components/garage/dashboard/Dashboard';
import { ProviderGate } from '../../components/providers/ProviderGate';

export default function GarageDashboardScreen() {
  return (
    <ProviderGate servesJobs role="garage">
      {(garage) => <Dashboard garage={garage} />}
    </ProviderGate>
  );
}
