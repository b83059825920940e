import { act, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { linking } from '../../../navigation/linking';
import { queryClient } from '../../../store/queryClient';
import { signOut } from '../../../store/session';
import { navigationRef } from '../../../utils/links';
import { STOPS } from '../../tour/stops.js';
import { renderApp, server } from '../support/app';
import { startServer, stopServer } from '../support/server';
import { webOnlyFaults } from '../support/webOnlyFaults';

function hasLoaded() {
  expect(queryClient.isFetching()).toBe(0);
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
}

let log;
beforeEach(() => {
  log = jest.spyOn(console, 'error');
});
afterEach(() => log.mockRestore());

// React logs what an error boundary caught, and its own complaints.
const takeLoggedErrors = () =>
  log.mock.calls
    .splice(0)
    .map((parts) => parts.join(' '))
    .filter((text) => !text.includes('not wrapped in act'));

test('every screen of every role opens in the demo with no fault', async () => {
  await stopServer();
  await startServer({ demo: true });
  const tour = await globalThis.outside.prepareTour(server);
  const faults = [];

  for (const visitor of new Set(STOPS.map((stop) => stop.visitor))) {
    const account = await tour.accountOf(visitor);
    if (account) account.user = await account.must('GET', '/me');
    await renderApp({ account });
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    for (const stop of STOPS.filter((one) => one.visitor === visitor)) {
      const state = linking.getStateFromPath(tour.pathOf(stop));
      expect(JSON.stringify(state)).toContain(`"name":"${stop.screen.split('/').at(-1)}"`);
      await act(async () => navigationRef.resetRoot(state));
      await waitFor(hasLoaded, { interval: 10 });
      const found = [...takeLoggedErrors(), ...webOnlyFaults(screen.toJSON())];
      faults.push(...[...new Set(found)].map((fault) => `${stop.screen}: ${fault}`));
    }
    await screen.unmountAsync();
    await signOut();
  }
  expect(faults).toEqual([]);
}, 300_000);
