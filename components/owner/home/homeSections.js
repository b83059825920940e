import { ClosableHomeScreenHint } from '../../account/HomeScreenHint';
import { ActiveBookings } from '../bookings/ActiveBookings';
import { OfferedRecords } from '../claims/OfferedRecords';
import { WaitingReports } from '../driving/WaitingReports';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { SyncBanner } from '../sync/SyncBanner';
import { OpenEmergency } from './OpenEmergency';
import { WaitingInvitation } from './WaitingInvitation';

// Home's sections, above and below the vehicles. Each takes no props, draws nothing when it has
// nothing to say, and is part of the first download.
export const sectionsAbove = [OpenEmergency, WaitingInvitation, OfferedRecords, SyncBanner];
export const sectionsBelow = [
  WaitingReports,
  UpcomingReminders,
  ActiveBookings,
  ClosableHomeScreenHint,
];
