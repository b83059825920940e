import { create } from 'zustand';
import { api, apiEvents, credentials } from '../utils/api';
import { askForLastingStorage } from '../utils/installWebApp';
import { SLOW_LINE_TIMEOUT_MS } from '../utils/inTime.js';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { profileKey, queuePrefix } from './accountKeys.js';
import { forgetAccount } from './forgetAccount';
import { eraseAsOrdered, followLaterEndings, stopWatching, watchEnding } from './laterEndings';
import { queueRevocation, sendRevocations } from './revocations';

const DEFAULT_ROLE = 'owner';
const SIGNED_OUT = { status: 'signedOut', user: null, activeRole: DEFAULT_ROLE, ending: null };

const heldRole = (user, role) => (user.roles?.includes(role) ? role : DEFAULT_ROLE);

export const useSession = create((set, get) => ({
  ...SIGNED_OUT,
  status: 'loading',
  setActiveRole(activeRole) {
    set({ activeRole });
    rememberProfile();
    reportRole();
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

/** So that a new device opens in this role. After a failure, `refreshUser` tells it again. */
function reportRole() {
  const { user, activeRole } = useSession.getState();
  if (user?.roles?.length > 1) api.post('/me/last-role', { role: activeRole }).catch(() => {});
}

/**
 * Does what the way in which the last sign-in ended asks of this device. It runs at each start
 * until the next sign-in, so an app that is killed half way still ends up erased.
 */
async function followEnding() {
  const ending = await credentials.ending();
  if (!ending) return;
  const { userId, reason } = ending;
  await eraseAsOrdered(ending);
  if (ending.refreshToken) await watchEnding(ending);
  const unsent = (await storage.keys(queuePrefix(userId))).length;
  if (!currentAccountId()) useSession.setState({ ending: { userId, reason, unsent } });
}

/**
 * Asks whether an account that is signed out here has since been deleted or signed out everywhere.
 */
export async function hearLaterEndings() {
  for (const ending of await followLaterEndings()) {
    if ((await credentials.ending())?.userId !== ending.userId) continue;
    await credentials.end(ending);
    await followEnding();
  }
}

/** Takes the session from the device's storage, with no request: it must work offline. */
async function restoreSession() {
  const stored = await credentials.load().catch(() => null);
  if (!stored) {
    useSession.setState({ ...SIGNED_OUT, ending: useSession.getState().ending });
    return followEnding().catch(console.warn);
  }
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
    ending: null,
    user,
    activeRole: heldRole(user, profile?.activeRole),
  });
  if (!profile) await rememberProfile();
}

/** Follows a session that the server ended, or that another tab began or ended. */
export function watchSession() {
  const stops = [
    apiEvents.on('sessionChanged', () => {
      tabs.announce('session');
      restoreSession();
    }),
    tabs.listen('session', restoreSession),
  ];
  restoreSession();
  return () => stops.forEach((stop) => stop());
}

export async function refreshUser() {
  const before = useSession.getState().user;
  if (!before) return;
  // On failure the stored profile stays, and the next reconnect asks again.
  const answer = await api.get('/me', { timeout: SLOW_LINE_TIMEOUT_MS }).catch(() => null);
  if (!answer) return;
  // The answer may be older than a change that was saved meanwhile, and would undo it.
  if (useSession.getState().user !== before) return refreshUser();
  useSession.getState().setUser(answer.data);
  if ((answer.data.lastRole ?? DEFAULT_ROLE) !== useSession.getState().activeRole) reportRole();
}

export async function signIn({ accessToken, refreshToken, user }) {
  await credentials.save({ userId: user.id, accessToken, refreshToken });
  const activeRole =
    user.id === currentAccountId() ? useSession.getState().activeRole : user.lastRole;
  useSession.setState({
    status: 'signedIn',
    ending: null,
    user,
    activeRole: heldRole(user, activeRole),
  });
  askForLastingStorage();
  await stopWatching(user.id).catch(() => {});
  await rememberProfile();
  tabs.announce('session');
}

/** Unsent edits stay for this account's next sign-in, unless `discardUnsent`. */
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

/** Sends a request that ends every sign-in, and then does here what the other devices will do. */
export async function endEverySession(request, reason) {
  // The server ends this session too, and that news can arrive before its answer.
  const userId = currentAccountId();
  const { refreshToken } = credentials.get() ?? {};
  await api.request(request);
  await credentials.end({ userId, reason, refreshToken });
  tabs.announce('session');
  await restoreSession();
}
