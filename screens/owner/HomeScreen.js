import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DrivenVehicle } from '../../components/driver/driving/DrivenVehicle';
import { headlineOf } from '../../components/owner/home/headlineOf';
import { HomeActions } from '../../components/owner/home/HomeActions';
import { sectionsAbove, sectionsBelow } from '../../components/owner/home/homeSections';
import { NoVehicles } from '../../components/owner/home/NoVehicles';
import { VehicleCard } from '../../components/owner/home/VehicleCard';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { space } from '../../constants/theme';
import { ownTurn } from '../../domain/drivers/assignments.js';
import { normalisePlate } from '../../domain/plate.js';
import { may } from '../../domain/records/access.js';
import { vehicleName } from '../../domain/vehicleName.js';
import { useVehicleStandings } from '../../hooks/owner/usePapers';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

// A fleet shows its most urgent few, so that what lies under the list stays within reach.
const FEW = 3;

const isDriven = ({ access }) => !may(access, 'keep');
const draw = (sections) => sections.map((Section, index) => <Section key={index} />);
const matches = (vehicle, wanted) =>
  vehicle.plate.includes(wanted) || normalisePlate(vehicleName(vehicle)).includes(wanted);

export default function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const leads = (standing) => Number(isDriven(standing) && Boolean(ownTurn(standing, today)));
  const standings = [...useVehicleStandings()].sort((a, b) => leads(b) - leads(a));
  const onlyDrives = standings.length === 1 && isDriven(standings[0]);
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(false);

  const isFleet = standings.length > FEW;
  const wanted = isFleet ? normalisePlate(search) : '';
  const found = standings.filter(({ vehicle }) => matches(vehicle, wanted));
  const noMatch = {
    icon: 'search-outline',
    title: t('home.noMatch'),
    message: t('home.noMatchHelp'),
  };

  return (
    <Screen
      scroll={false}
      eyebrow={format.longDay(today)}
      title={onlyDrives ? t('driving.myVehicle') : headlineOf(standings, t)}
      actions={[<NoticeBell key="bell" />]}
      top={isFleet && <SearchBox label={t('home.search')} value={search} onChange={setSearch} />}
    >
      <QueryList
        items={showsAll || wanted ? found : found.slice(0, FEW)}
        keyOf={({ vehicle }) => vehicle.id}
        renderItem={(standing) =>
          isDriven(standing) ? (
            <DrivenVehicle standing={standing} />
          ) : (
            <VehicleCard standing={standing} />
          )
        }
        initialNumToRender={FEW}
        windowSize={7}
        empty={wanted ? noMatch : <NoVehicles />}
        header={draw(sectionsAbove)}
        ListHeaderComponentStyle={styles.above}
        footer={
          <>
            {isFleet && !wanted && (
              <Button
                variant="quiet"
                label={showsAll ? t('home.showFewer') : t('home.showAll', { count: found.length })}
                onPress={() => setShowsAll(!showsAll)}
              />
            )}
            {draw(sectionsBelow)}
            <HomeActions hasVehicles={standings.length > 0} />
          </>
        }
      />
    </Screen>
  );
}

// The sections above are mostly empty, and would leave a double gap.
const styles = StyleSheet.create({ above: { gap: space.md, marginVertical: -space.xs } });
