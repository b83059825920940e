import { EMERGENCY } from '../constants/jobKinds';
import { useJob } from './jobs/useJobs';
import { useAccountValue } from './useAccountValue';

/** It is kept on the device, so that the other party's number is there with no network. */
export const useEmergency = (id) =>
  useJob(EMERGENCY, id, { refreshOn: [EMERGENCY.event, 'location.ping'] });

/** The id of the owner's open request, kept here so that a start with none asks the server nothing. */
export const useFollowedEmergencyId = () => useAccountValue('followedEmergency');
