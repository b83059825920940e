import { inviteAndAccept } from './invitations.js';

/** For tests and the demo: `driver` accepts `owner`'s invitation to a vehicle. */
export const shareVehicle = (owner, driver, { id }) =>
  inviteAndAccept(owner, driver, { kind: 'vehicle', subjectId: id });
