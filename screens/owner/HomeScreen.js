import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DrivenVehicle } from '../../components/driver/driving/DrivenVehicle';
import { FleetLinks } from '../../components/owner/fleet/FleetLinks';
import { headlineOf } from '../../components/owner/home/headlineOf';
import { HomeActions } from '../../components/owner/home/HomeActions';
import { sectionsAbove, sectionsBelow } from '../../components/owner/home/homeSections';
import { NoVehicles } from '../../components/owner/home/NoVehicles';
import { VehicleCard } from '../../components/owner/home/VehicleCard';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { space } from '../../constants/theme';
import { ownTurn } from '../../domain/drivers/assignments.js';
import { matchesSearch } from '../../domain/fleet/rows.js';
import { may } from '../../domain/records/access.js';
import { useVehicleStandings } from '../../hooks/owner/usePapers';
import { useFormat } from '../../hooks/useFormat';
import { useManagedFleets } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';

// A fleet shows its most urgent few, so that what lies under the list stays within reach.
const FEW = 3;

const isDriven = ({ access }) => !may(access, 'keep');
const draw = (sections) => sections.map((Section, index) => <Section key={index} />);

/** Every vehicle that the user drives, and the most urgent of their own. The rest are in the tables. */
function atHome(standings) {
  const own = standings.filter((one) => may(one.access, 'dispose')).slice(0, FEW);
  return standings.filter((one) => isDriven(one) || own.includes(one));
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const leads = (standing) => Number(isDriven(standing) && Boolean(ownTurn(standing, today)));
  const standings = [...useVehicleStandings()].sort((a, b) => leads(b) - leads(a));
  const onlyDrives = standings.length === 1 && isDriven(standings[0]);
  const [search, setSearch] = useState('');

  const isFleet = standings.length > FEW;
  const wanted = isFleet ? search.trim() : '';
  const shown = wanted ? standings.filter((one) => matchesSearch(one, wanted)) : atHome(standings);
  const manages = useManagedFleets().length > 0;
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
        items={shown}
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
        empty={wanted ? noMatch : manages ? <></> : <NoVehicles />}
        header={
          <>
            {draw(sectionsAbove)}
            {!wanted && <FleetLinks />}
          </>
        }
        ListHeaderComponentStyle={styles.above}
        footer={
          <>
            {draw(sectionsBelow)}
            <HomeActions hasVehicles={standings.length > 0 || manages} />
          </>
        }
      />
    </Screen>
  );
}

// The sections above are mostly empty, and would leave a double gap.
const styles = StyleSheet.create({ above: { gap: space.md, marginVertical: -space.xs } });
