import { refreshUser, useSession } from '../../store/session';
import { SLOW_LINE_TIMEOUT_MS } from '../../utils/inTime.js';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

// A screen is drawn once more while its account signs out.
const NOBODY = { roles: [] };

export const useUser = () => useSession((session) => session.user ?? NOBODY);

export const useActiveRole = () => [
  useSession((session) => session.activeRole),
  useSession((session) => session.setActiveRole),
];

/** Switches to a role that the account has only just gained. */
export async function openNewRole(role) {
  await refreshUser();
  const { user, setActiveRole } = useSession.getState();
  if (user?.roles.includes(role)) setActiveRole(role);
}

const useUserMutation = (toRequest) =>
  useServerMutation(toRequest, {
    invalidates: ['/me/channels'],
    onSuccess: (user) => useSession.getState().setUser(user),
  });

export const useUpdateProfile = () =>
  useUserMutation((body) => ({ method: 'patch', path: '/me', body }));

/** `{ sms, email }`: whether this server can reach this account that way. */
export const useChannels = () =>
  useServerQuery('/me/channels', { keepOffline: true, refreshOn: ['user.updated'] });

export function useContactChange() {
  const request = useServerMutation((body) => ({
    path: '/me/contacts/code',
    body,
    timeout: SLOW_LINE_TIMEOUT_MS,
  }));
  const verify = useUserMutation((body) => ({
    path: '/me/contacts/verify',
    body,
    timeout: SLOW_LINE_TIMEOUT_MS,
  }));
  const remove = useUserMutation((kind) => ({ method: 'delete', path: `/me/contacts/${kind}` }));
  return {
    requestCode: request.mutateAsync,
    verifyCode: (contact, code) => verify.mutateAsync({ ...contact, code }),
    remove: remove.mutateAsync,
  };
}
