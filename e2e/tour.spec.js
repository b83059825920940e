import { IN_DAR, SMALL_IN_SWAHILI } from './support/devices.js';
import { expect, expectAccessible, test } from './support/test.js';
import { enlargeText, textsOffScreen } from './tour/largeText.js';
import { prepareTour } from './tour/prepareTour.js';
import { STOPS } from './tour/stops.js';
import { visitorOf } from './tour/visit.js';

// These go to another screen by themselves.
const LEADS_ON = ['BookService', 'Emergency'];
const TOURS = {
  "the owner's": STOPS.filter(({ visitor }) => visitor === 'owner'),
  "the other roles'": STOPS.filter(({ visitor }) => visitor !== 'owner'),
};

test.use({ serverOptions: { demo: true } });

for (const [whose, stops] of Object.entries(TOURS)) {
  test(`${whose} screens are accessible, and fit 320 wide in Swahili at 130%`, async ({
    server,
    openAs,
  }) => {
    test.setTimeout(240_000);
    const tour = await prepareTour(server);
    for (const visitor of new Set(stops.map((stop) => stop.visitor))) {
      const device = { ...SMALL_IN_SWAHILI, ...IN_DAR };
      const page = await openAs(await tour.accountOf(visitor), '/', device);
      const visit = visitorOf(page);
      await page.evaluate(enlargeText, 1.3);

      for (const stop of stops.filter((other) => other.visitor === visitor)) {
        await test.step(stop.screen, async () => {
          const path = tour.pathOf(stop);
          await visit(path);
          if (!LEADS_ON.includes(stop.screen)) expect(page.url()).toContain(path.split('?')[0]);
          expect.soft(await page.evaluate(textsOffScreen), 'texts off the screen').toEqual([]);
          await expectAccessible(page);
        });
      }
      await page.context().close();
    }
  });
}
