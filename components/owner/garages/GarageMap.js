import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMap } from '../../places/PinMap';
import { Column } from '../../ui/Column';

const CITY_KM = 30;

/** The garages around `origin`, and under them the card of the chosen pin. */
export function GarageMap({ garages, origin, renderCard }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  // A pin in another city would squeeze the near ones into a dot.
  const reachKm = Math.max(CITY_KM, 3 * garages[0].distanceKm);
  const near = garages.filter(({ distanceKm }) => distanceKm <= reachKm);
  const chosen = near.find(({ id }) => id === chosenId) ?? near[0];
  return (
    <Column>
      <PinMap
        key={`${origin.lat} ${origin.lng} ${near.length}`}
        height={260}
        origin={origin}
        originLabel={origin.name ?? t('places.you')}
        pins={near.map(({ id, lat, lng, businessName }) => ({ id, lat, lng, label: businessName }))}
        selectedId={chosen.id}
        onSelect={setChosenId}
      />
      {renderCard(chosen)}
    </Column>
  );
}
