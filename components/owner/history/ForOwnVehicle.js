import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { useHistory } from '../../../hooks/owner/useHistory';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

/** Draws `children(vehicleRecord)`, after asking which vehicle if there are several and no `vehicleId`. */
export function ForOwnVehicle({ vehicleId, title, children }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  const { vehicleRecords, query } = useHistory(vehicleId ?? chosenId);
  const only = query.data && vehicleRecords.length === 1 ? vehicleRecords[0] : null;
  // A vehicle added on another phone must not put the question in place of an open form.
  if (only && !chosenId) setChosenId(only.vehicle.id);
  if (only) return children(only);
  return (
    <Screen title={title} subtitle={t('history.field.vehicle')}>
      <QueryState query={query}>
        {vehicleRecords.length === 0 ? (
          <EmptyState
            icon="car-outline"
            title={vehicleId ? t('history.ownerOnly') : t('history.needsVehicle')}
          />
        ) : (
          <Card list>
            {vehicleRecords.map(({ vehicle }) => (
              <ListRow
                key={vehicle.id}
                icon="car-outline"
                title={vehicleLine(vehicle)}
                onPress={() => setChosenId(vehicle.id)}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
