import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { NoticeBell } from '../../owner/reminders/NoticeBell';
import { RecheckNotice } from '../../providers/Standing';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { MoneyToday } from '../bills/MoneyToday';
import { Board } from './Board';

const COLUMNS_FROM = 960;

export function Dashboard({ garage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= COLUMNS_FROM;
  const [column, setColumn] = useState(null);

  function writeJob() {
    setColumn('waiting');
    navigation.navigate('JobCardForm');
  }

  const newJob = <Button key="new" icon="add" label={t('board.newJob')} onPress={writeJob} />;
  const search = {
    icon: 'search',
    label: t('board.search.title'),
    onPress: () => navigation.navigate('PlateSearch'),
  };
  return (
    <Screen
      wide={isWide && 'table'}
      scroll={false}
      title={garage.businessName}
      subtitle={garage.address}
      actions={[search, <NoticeBell key="notices" />, ...(isWide ? [newJob] : [])]}
      footer={isWide ? null : newJob}
    >
      <Board
        garageId={garage.id}
        isWide={isWide}
        column={column}
        onColumn={setColumn}
        header={
          <>
            <RecheckNotice provider={garage} />
            <MoneyToday />
          </>
        }
      />
    </Screen>
  );
}
