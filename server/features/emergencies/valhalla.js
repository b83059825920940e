import { z } from 'zod';
import { SECOND } from '../../../domain/time.js';

const VALHALLA_TIMEOUT_MS = 2 * SECOND;

// A row for each source, with a cell for each target. `time` is null where no road leads there.
const matrixOf = (sources) =>
  z.object({
    sources_to_targets: z
      .array(z.tuple([z.object({ time: z.number().nullable() })]))
      .length(sources.length),
  });

const location = ({ lat, lng }) => ({ lat, lon: lng });

/** Seconds by car from each of `sources` to `target`, null where there is no way. */
export async function drivingSeconds(baseUrl, sources, target) {
  const response = await fetch(`${baseUrl.replace(/\/$/, '')}/sources_to_targets`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      sources: sources.map(location),
      targets: [location(target)],
      costing: 'auto',
      verbose: true,
    }),
    signal: AbortSignal.timeout(VALHALLA_TIMEOUT_MS),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(`Valhalla answered ${response.status}: ${body.error}`);
  return matrixOf(sources)
    .parse(body)
    .sources_to_targets.map(([{ time }]) => time);
}
