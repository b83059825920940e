import { useTranslation } from 'react-i18next';
import { usePlacesNamed } from '../../../hooks/providers/usePlaces';
import { areaOf, PlaceRows } from '../../places/PlaceRows';
import { useField } from '../../ui/Form';
import { IconButton } from '../../ui/IconButton';
import { Input } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const MOST_PLACES = 3;

/** Holds `landmark` and, where it `asksForPlace`, the known `place` that the owner confirms for it. */
export function LandmarkField({ asksForPlace }) {
  const { t } = useTranslation();
  const { value, error, attach, onChange, onBlur, submit } = useField('landmark');
  const place = useField('place');
  const text = value ?? '';
  const matches = usePlacesNamed(asksForPlace && !place.value ? text : '');
  const places = matches?.data?.items.slice(0, MOST_PLACES) ?? [];
  const forgetPlace = () => place.onChange(null);

  function type(next) {
    onChange(next);
    forgetPlace();
  }

  return (
    <>
      <Input
        ref={attach}
        label={t('emergencies.landmark')}
        hint={t('emergencies.landmarkHint')}
        value={text}
        error={error}
        onChangeText={type}
        onBlur={onBlur}
        onSubmitEditing={() => submit()}
      />
      {place.value ? (
        <ListRow
          icon="location"
          tone="good"
          title={t('places.near', { place: place.value.name })}
          subtitle={areaOf(place.value)}
          action={
            <IconButton icon="close-circle" label={t('common.clear')} onPress={forgetPlace} />
          }
        />
      ) : null}
      {!place.value && places.length > 0 && (
        <>
          <Text variant="strong">{t('emergencies.confirmPlace')}</Text>
          <PlaceRows places={places} onChoose={place.onChange} />
        </>
      )}
    </>
  );
}
