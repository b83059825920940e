import { BayBlocks } from '../../components/garage/bays/BayBlocks';
import { ProviderGate } from '../../components/providers/ProviderGate';

export default function GarageBaysScreen() {
  return (
    <ProviderGate servesJobs role="garage">
      {({ id }) => <BayBlocks garageId={id} />}
    </ProviderGate>
  );
}
