import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GarageCard } from '../../components/owner/garages/GarageCard';
import { GarageMap } from '../../components/owner/garages/GarageMap';
import { hasMap } from '../../components/places/PinMap';
import { NeedsPlace, PlacePicker } from '../../components/places/PlacePicker';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { serviceLabel } from '../../domain/garages/services.js';
import { WORK_KINDS } from '../../domain/workKinds.js';
import { useGarageSearch } from '../../hooks/owner/useGarages';
import { useSearchPlace } from '../../hooks/providers/usePlaces';

export default function GarageSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { vehicleId, faultId, service: wanted } = route.params ?? {};
  const [service, setService] = useState(wanted ?? null);
  const [text, setText] = useState('');
  const [onMap, setOnMap] = useState(false);
  const search = useSearchPlace();
  const query = useGarageSearch(search.params, { service, text });

  // The service asked for comes first, so that its chip is in sight.
  const names = [...new Set([wanted, ...WORK_KINDS])].filter(Boolean);
  const options = names.map((value) => ({ value, label: serviceLabel(value, t) }));

  function card(garage) {
    const params = { garageId: garage.id, vehicleId, faultId, service: service ?? undefined };
    const open = () => navigation.navigate('GarageProfile', params);
    return <GarageCard garage={garage} service={service} onPress={open} />;
  }

  function showAll() {
    setService(null);
    setText('');
  }

  const switchView = {
    icon: onMap ? 'list-outline' : 'map-outline',
    label: onMap ? t('garages.showList') : t('garages.showMap'),
    onPress: () => setOnMap(!onMap),
  };
  const isFiltered = Boolean(service || text);
  const asOneMap = onMap &&
    query.items.length > 0 && {
      items: [{ id: 'map' }],
      renderItem: () => <GarageMap garages={query.items} origin={search.place} renderCard={card} />,
      onEndReached: undefined,
    };

  return (
    <Screen
      title={t('garages.find')}
      scroll={false}
      actions={hasMap && search.place ? [switchView] : []}
      headerExtra={search.place ? <PlacePicker search={search} /> : null}
    >
      <NeedsPlace search={search}>
        <QueryList
          query={query}
          renderItem={card}
          header={
            <>
              <SearchBox label={t('garages.search')} value={text} onChange={setText} />
              <ChipGroup
                scroll
                clearable
                label={t('garages.services')}
                options={options}
                value={service}
                onChange={setService}
              />
            </>
          }
          empty={{
            icon: 'construct-outline',
            title: t('garages.none'),
            message: isFiltered ? t('garages.noneFiltered') : t('garages.noneHelp'),
            action: isFiltered ? { label: t('garages.showAll'), onPress: showAll } : undefined,
          }}
          {...asOneMap}
        />
      </NeedsPlace>
    </Screen>
  );
}
