import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { useField } from '../ui/Form';
import { ListRow } from '../ui/ListRow';
import { hasStreets, PinMap } from './PinMap';
import { PlaceFinder } from './PlaceFinder';

export const formatPosition = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Holds `{ lat, lng, name? }`: from the phone, a typed place or, where there is a map, a pin. */
export function PositionField({ name, label, hint, onPlaceNamed }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(name);
  const [jumps, setJumps] = useState(0);

  function choose(place) {
    onChange(place);
    setJumps(jumps + 1);
    if (place.name) onPlaceNamed?.(place.name);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {value ? (
        <Card>
          <ListRow
            icon="location"
            tone="good"
            title={value.name ?? t('places.positionSet')}
            subtitle={hasStreets ? t('places.movePin') : formatPosition(value)}
          />
          {hasStreets ? (
            <PinMap
              key={jumps}
              height={200}
              pins={[{ ...value, id: name, label }]}
              onPick={onChange}
            />
          ) : null}
        </Card>
      ) : null}
      <PlaceFinder precise onChoose={choose} />
    </FieldFrame>
  );
}
