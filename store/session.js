import { create } from 'zustand';
import { api, apiEvents, credentials } from '../utils/api';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { accountPrefix } from './accountKeys.js';
import { forgetAccount } from './forgetAccount';
import { queueRevocation, sendRevocations } from './revocations';

const DEFAULT_ROLE = 'owner';
const SIGNED_OUT = { status: 'signedOut', user: null, activeRole: DEFAULT_ROLE };

const profileKey = (userId) => `${accountPrefix(userId)}profile`;
const heldRole = (user, role) => (user.roles?.includes(role) ? role : DEFAULT_ROLE);

export const useSession = create((set, get) => ({
  ...SIGNED_OUT,
  status: 'loading',
  setActiveRole(activeRole) {
    set({ activeRole });
    rememberProfile();
  },
  setUser(user) {
    // An answer can arrive after its account has signed out.
    if (user.id !== get().user?.id) return;
    set({ user, activeRole: heldRole(user, get().activeRole) });
    rememberProfile();
  },
}));

export const useAccountId = () => useSession((session) => session.user?.id);
export const currentAccountId = () => useSession.getState().user?.id;

async function rememberProfile() {
  const { user, activeRole } = useSession.getState();
  // The profile is only a copy for offline starts, so a full device must not stop a sign-in.
  if (user) await storage.set(profileKey(user.id), { user, activeRole }).catch(() => {});
}

/** Takes the session from the device's storage, with no request: it must work offline. */
async function restoreSession() {
  const stored = await credentials.load().catch(() => null);
  if (!stored) return useSession.setState(SIGNED_OUT);
  if (stored.userId === currentAccountId()) return;
  const profile = await storage.get(profileKey(stored.userId)).catch(() => null);
  const user =
    profile?.user ??
    (await api.get('/me').then(
      ({ data }) => data,
      () => ({ id: stored.userId, roles: [DEFAULT_ROLE] }),
    ));
  if (credentials.get()?.userId !== user.id) return;
  useSession.setState({
    status: 'signedIn',
    user,
    activeRole: heldRole(user, profile?.activeRole),
  });
  if (!profile) await rememberProfile();
}

/** Follows a session that the server ended, or that another tab began or ended. */
export function watchSession() {
  const stops = [
    apiEvents.on('sessionChanged', restoreSession),
    tabs.listen('session', restoreSession),
  ];
  restoreSession();
  return () => stops.forEach((stop) => stop());
}

export async function refreshUser() {
  if (!currentAccountId()) return;
  // On failure the stored profile stays, and the next reconnect asks again.
  const answer = await api.get('/me').catch(() => null);
  if (answer) useSession.getState().setUser(answer.data);
}

export async function signIn({ accessToken, refreshToken, user }) {
  await credentials.save({ userId: user.id, accessToken, refreshToken });
  const activeRole = user.id === currentAccountId() ? useSession.getState().activeRole : null;
  useSession.setState({ status: 'signedIn', user, activeRole: heldRole(user, activeRole) });
  await rememberProfile();
  tabs.announce('session');
}

/** Unsent edits stay for this account's next sign-in, unless `discardUnsent` (a deleted account). */
export async function signOut({ discardUnsent = false } = {}) {
  const userId = currentAccountId();
  const stored = await credentials.load();
  await credentials.save(null);
  useSession.setState(SIGNED_OUT);
  tabs.announce('session');
  if (stored) await queueRevocation(stored.refreshToken).catch(() => {});
  sendRevocations().catch(() => {});
  if (userId) await forgetAccount(userId, { discardUnsent });
}
