import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/Column';
import { QueryList } from '../../ui/QueryList';
import { SectionTitle } from '../../ui/SectionTitle';
import { GarageBookingCard } from './GarageBookingCard';

const EMPTY_ICONS = {
  new: 'checkmark-done-outline',
  waiting: 'today-outline',
  bays: 'construct-outline',
  done: 'time-outline',
};

/** One of the board's columns. Under Waiting, the jobs of later days follow today's. */
export function BoardColumn({ column, board, open, ended, ...list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { later } = board;
  const items = { ...board, waiting: [...board.waiting, ...later], done: ended.items }[column];
  const isUnused = ended.data && ended.items.length + open.items.length === 0;
  const setUp = {
    variant: 'quiet',
    label: t('bookings.garage.checkServices'),
    onPress: () => navigation.navigate('GarageSettings'),
  };
  return (
    <QueryList
      query={column === 'done' ? ended : open}
      items={items}
      renderItem={(booking) => (
        <Column gap="md">
          {booking === later[0] && <SectionTitle>{t('board.later')}</SectionTitle>}
          <GarageBookingCard booking={booking} />
        </Column>
      )}
      empty={{
        icon: EMPTY_ICONS[column],
        title: t(`board.empty.${column}`),
        message: t(`board.emptyHelp.${column}`),
        action: isUnused && column === 'new' ? setUp : undefined,
      }}
      {...list}
    />
  );
}
