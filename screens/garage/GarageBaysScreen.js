import { BayBlocks } from '../../components/garage/bookings/BayBlocks';
import { ProviderGate } from '../../components/providers/ProviderGate';

export default function GarageBaysScreen() {
  return (
    <ProviderGate servesJobs role="garage">
      {({ id }) => <BayBlocks garageId={id} />}
    </ProviderGate>
  );
}
