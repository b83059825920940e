import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGarageBookings } from '../../../hooks/garage/useBookings';
import { QueryList } from '../../ui/QueryList';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { GarageBookingCard } from './GarageBookingCard';

const EMPTY_ICONS = {
  new: 'checkmark-done-outline',
  today: 'today-outline',
  upcoming: 'calendar-outline',
  done: 'time-outline',
};

/** One list of the garage's bookings, switched among `views`. */
export function BookingViews({ garageId, views, counts, header }) {
  const { t } = useTranslation();
  const [view, setView] = useState(views[0]);
  const navigation = useNavigation();
  const neverBooked = counts && Object.keys(EMPTY_ICONS).every((name) => !counts[name]);
  const setUp = {
    label: t('bookings.garage.checkServices'),
    onPress: () => navigation.navigate('GarageSettings'),
  };
  const options = views.map((value) => ({
    value,
    label: t(`bookings.garage.view.${value}`),
    count: counts?.[value],
  }));
  return (
    <QueryList
      query={useGarageBookings(garageId, view)}
      renderItem={(booking) => <GarageBookingCard booking={booking} />}
      header={
        <>
          {header}
          {views.length > 1 ? (
            <SegmentedControl options={options} value={view} onChange={setView} />
          ) : (
            <SectionTitle>{options[0].label}</SectionTitle>
          )}
        </>
      }
      empty={{
        icon: EMPTY_ICONS[view],
        title: t(`bookings.garage.empty.${view}`),
        message: t(`bookings.garage.emptyHelp.${view}`),
        action: neverBooked && view === 'new' ? setUp : undefined,
      }}
    />
  );
}
