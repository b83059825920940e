import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentForm } from '../../components/owner/papers/DocumentForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { may } from '../../domain/records/access.js';
import { usePaper, useVehicleStanding } from '../../hooks/owner/usePapers';

/** Edits `documentId`, renews `renewId`, or adds to `vehicleId` a paper of an optional `type` and `preset`. */
export default function DocumentFormScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, documentId, renewId, type, preset } = route.params ?? {};
  const sourceId = documentId ?? renewId;
  const paper = usePaper(sourceId);
  const standing = useVehicleStanding(paper?.document.vehicleId ?? vehicleId);
  // Once open, the form stays, so that a change made on another phone cannot take what was typed.
  const [opened, setOpened] = useState(null);
  const isReady = may(standing?.access, 'keep') && (paper || !sourceId);
  if (isReady && opened?.params !== route.params)
    setOpened({ params: route.params, paper, standing });
  if (!opened) return <RecordNotHere title={sourceId ? t('papers.gone') : t('vehicles.gone')} />;

  return (
    <DocumentForm
      key={sourceId ?? vehicleId}
      vehicleId={opened.standing.vehicle.id}
      edited={documentId ? opened.paper : undefined}
      renewed={renewId ? opened.paper : undefined}
      kind={{ type, preset }}
    />
  );
}
