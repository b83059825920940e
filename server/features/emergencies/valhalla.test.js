// The stand-in gives what Valhalla 3.9.2 answered on a road grid cut by a river: the responder just
// across the water needs 572 s, and the one four times as far needs 132 s.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { addResponder, askForHelp, kmNorth } from '../../samples/emergencies.js';
import { serverFor } from '../../testing/server.js';

const cell = (time, index) => [{ from_index: index, to_index: 0, time, distance: time && 2.212 }];
const matrix = (...times) => [200, { sources_to_targets: times.map(cell), units: 'kilometers' }];
const UNCONNECTED = { error_code: 170, error: 'Locations are in unconnected regions.' };
const location = ({ lat, lng }) => ({ lat, lon: lng });

async function startStandIn(t, answer) {
  const questions = [];
  const http = createServer(async (request, response) => {
    questions.push({ path: request.url, ...(await json(request)) });
    if (answer) response.writeHead(answer[0]).end(JSON.stringify(answer[1]));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  t.after(() => http.close().closeAllConnections());
  return { url: `http://127.0.0.1:${http.address().port}`, questions };
}

for (const [name, answer, first] of [
  ['the nearer responder is the slower', matrix(572, 132), 'far'],
  ['no road leads from the nearer', matrix(null, 132), 'far'],
  ['Valhalla refuses', [400, UNCONNECTED], 'near'],
  ['Valhalla leaves someone out', matrix(132), 'near'],
  ['Valhalla does not answer', null, 'near'],
]) {
  test(`when ${name}, the ${first} one is asked first`, async (t) => {
    const { url, questions } = await startStandIn(t, answer);
    const server = await serverFor(t, { env: { VALHALLA_URL: url } });
    const responders = {
      far: await addResponder(server, 2.2),
      near: await addResponder(server, 0.55),
    };
    await addResponder(server, 450);
    const { id } = await askForHelp(server);
    assert.equal((await responders[first].offer())?.requestId, id);
    assert.deepEqual(questions, [
      {
        path: '/sources_to_targets',
        sources: [kmNorth(0.55), kmNorth(2.2)].map(location),
        targets: [location(kmNorth(0))],
        costing: 'auto',
        verbose: true,
      },
    ]);
  });
}
