import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlacesNamed } from '../../hooks/providers/usePlaces';
import { errorText } from '../../utils/i18n';
import { currentPosition } from '../../utils/location';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { LocationNotice } from './LocationNotice';

const areaOf = ({ name, district, region }) =>
  [...new Set([district, region])].filter((part) => part && part !== name).join(', ');

function Matches({ places, onChoose }) {
  const { t } = useTranslation();
  if (places.length === 0) return <Notice tone="neutral" message={t('places.none')} />;
  return (
    <>
      <Card list>
        {places.map((place) => (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lng}`}
            icon="location-outline"
            title={place.name}
            subtitle={areaOf(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('places.credit')}</Text>
    </>
  );
}

/** `onChoose` gets `{ lat, lng }`, with a `name` for a typed place. `problem` is a failure so far. */
export function PlaceFinder({ onChoose, problem, precise = false }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [ownProblem, setOwnProblem] = useState(null);
  const matches = usePlacesNamed(text);
  const failure = ownProblem ?? problem;

  function choose(place) {
    setText('');
    setOwnProblem(null);
    onChoose(place);
  }

  return (
    <Column>
      {failure && !text ? (
        <LocationNotice
          problem={failure}
          title={errorText(failure)}
          message={t('places.typeInstead')}
        />
      ) : null}
      <SearchBox label={t('places.search')} value={text} onChange={setText} />
      {matches && text ? (
        <QueryState query={matches}>
          {({ items }) => <Matches places={items} onChoose={choose} />}
        </QueryState>
      ) : null}
      <Button
        variant="quiet"
        icon="locate-outline"
        label={t('places.useMine')}
        onPress={() => currentPosition({ precise }).then(choose, setOwnProblem)}
      />
    </Column>
  );
}
