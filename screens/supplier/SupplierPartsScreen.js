import { ProviderGate } from '../../components/providers/ProviderGate';
import { PartsOnOffer } from '../../components/supplier/parts/PartsOnOffer';

export default function SupplierPartsScreen() {
  return (
    <ProviderGate role="supplier">
      {(supplier) => <PartsOnOffer supplier={supplier} />}
    </ProviderGate>
  );
}
