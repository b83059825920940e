import { useTranslation } from 'react-i18next';
import { DocumentForm } from '../../components/owner/papers/DocumentForm';
import { PaperSources } from '../../components/owner/papers/reading/PaperSources';
import { PaperStack } from '../../components/owner/papers/reading/PaperStack';
import { Button } from '../../components/ui/Button';
import { Loading } from '../../components/ui/Loading';
import { Screen } from '../../components/ui/Screen';
import { useArrival } from '../../hooks/owner/useArrival';
import { useKeptState } from '../../hooks/useKeptForm';
import { useRecordsStatus } from '../../hooks/useVehicleRecords';

function CheckPapers({ navigation, arrivalId, vehicleId }) {
  const { t } = useTranslation();
  const arrival = useArrival(arrivalId);
  const [{ papers = [], isTyping }, show] = useKeptState({ papers: arrival?.papers });
  // Before the vehicles are in, every plate would look new.
  const { isLoading } = useRecordsStatus();

  function finish(savedId) {
    arrival?.onSaved?.();
    if (arrival?.onSaved || savedId === vehicleId) navigation.goBack();
    else navigation.replace('VehicleDetail', { vehicleId: savedId });
  }

  if (!isLoading && papers.length > 1) return <PaperStack papers={papers} vehicleId={vehicleId} />;
  if (!isLoading && (papers.length === 1 || isTyping)) {
    return <DocumentForm arrived={papers[0] ?? {}} vehicleId={vehicleId} onSaved={finish} />;
  }
  return (
    <Screen title={t('reading.add')}>
      {isLoading ? (
        <Loading />
      ) : (
        <>
          <PaperSources onPapers={(brought) => show({ papers: brought })} />
          <Button
            variant="link"
            label={t('reading.type')}
            onPress={() => show({ isTyping: true })}
          />
        </>
      )}
    </Screen>
  );
}

/** Checks the papers of an `arrival`, or first asks for some. `vehicleId` is the vehicle that was open. */
export default function CheckPapersScreen({ navigation, route }) {
  const { arrival, vehicleId } = route.params ?? {};
  return (
    <CheckPapers key={arrival} navigation={navigation} arrivalId={arrival} vehicleId={vehicleId} />
  );
}
