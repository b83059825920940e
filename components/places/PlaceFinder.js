import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlacesNamed } from '../../hooks/providers/usePlaces';
import { errorText } from '../../utils/i18n';
import { currentPosition } from '../../utils/location';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { SearchBox } from '../ui/SearchBox';
import { LocationNotice } from './LocationNotice';
import { PlaceRows } from './PlaceRows';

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
          {({ items }) =>
            items.length > 0 ? (
              <PlaceRows places={items} onChoose={choose} />
            ) : (
              <Notice tone="neutral" message={t('places.none')} />
            )
          }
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
