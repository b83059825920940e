import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export const areaOf = ({ name, district, region }) =>
  [...new Set([district !== name && district, region])].filter(Boolean).join(', ');

/** Places to choose from, each with its region. A near miss is put as a question. */
export function PlaceRows({ places, onChoose }) {
  const { t } = useTranslation();
  return (
    <>
      <Card list>
        {places.map((place) => (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lng}`}
            icon="location-outline"
            title={place.nearMiss ? t('places.didYouMean', { place: place.name }) : place.name}
            subtitle={areaOf(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('places.credit')}</Text>
    </>
  );
}
