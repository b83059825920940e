import { HIRE } from '../../constants/jobKinds';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

export const useDriversNear = (position) =>
  useServerList('/drivers', { params: position, enabled: Boolean(position) });

export const useDriver = (id) =>
  useServerQuery(`/drivers/${id}`, { refreshOn: ['driver.updated'] });

export const usePublishDriver = (id) =>
  useServerMutation((body) => ({ method: 'patch', path: `/drivers/${id}`, body }), {
    invalidates: ['/drivers'],
  }).mutateAsync;

// A refused price brings the driver's new rate to the form.
export const useRequestHire = () =>
  useServerCreate(HIRE.path, { invalidates: [HIRE.path, '/drivers'], besides: ['priceTzs'] })
    .mutateAsync;
