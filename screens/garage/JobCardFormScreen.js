import { JobCardForm } from '../../components/garage/bookings/JobCardForm';
import { ProviderGate } from '../../components/providers/ProviderGate';

export default function JobCardFormScreen({ navigation, route }) {
  return (
    <ProviderGate servesJobs role="garage">
      {({ id }) => (
        <JobCardForm garageId={id} plate={route.params?.plate} onDone={navigation.goBack} />
      )}
    </ProviderGate>
  );
}
