import { byEditing } from '../../utils/corrections.js';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';
import { useUploadOnce } from '../useUploadOnce';

const invalidates = ['/providers', '/garages'];

export const useMyProviders = () =>
  useServerQuery('/providers', { refreshOn: ['provider.updated'], keepOffline: true });

/** The query of my profiles, with `provider`: the one for this role, whatever its verification. */
export function useMyProvider(role) {
  const query = useMyProviders();
  return { ...query, provider: query.data?.items.find((profile) => profile.role === role) };
}

/** Sends the profile form: an application, unless `provider` is pending or approved. */
export function useSaveProfile(role, provider) {
  const apply = useServerCreate('/providers', { invalidates, correct: () => byEditing() });
  const toEdit = (body) => ({ method: 'patch', path: `/providers/${provider?.id}`, body });
  const edit = useServerMutation(toEdit, { invalidates });
  const urlOf = useUploadOnce();

  return async ({ licence, position: { lat, lng }, ...fields }) => {
    const body = { ...fields, lat, lng, licencePhotoUrl: await urlOf(licence) };
    const isEdit = provider && provider.verification !== 'rejected';
    return isEdit ? edit.mutateAsync(body) : apply.mutateAsync({ ...body, role });
  };
}
