// Many parts at once, for tests of the limits and for the benchmark.
import { randomUUID } from 'node:crypto';
import { MAKES, modelsOf } from '../../domain/makes.js';
import { PART_CATEGORIES } from '../../domain/parts/catalogue.js';
import { later } from '../../domain/time.js';
import { inChunks } from '../database/portable.js';
import { indexWords } from '../database/wordSearch.js';
import { partColumns } from '../features/parts/editParts.js';
import { seededRandom } from './sampleCountry.js';

const PLACES = ['Front', 'Rear', 'Left', 'Right', 'Upper', 'Lower'];
const THINGS = ['pad set', 'bearing', 'gasket', 'hose', 'sensor', 'bush', 'pump', 'mounting'];

export async function addSampleCatalogue(app, supplierId, count, seed = 1) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const digits = () => 10_000 + Math.floor(random() * 90_000);
  const rows = Array.from({ length: count }, () => {
    const make = pick(MAKES);
    const model = pick(modelsOf(make)) ?? '';
    return {
      id: randomUUID(),
      supplierId,
      listed: 1,
      createdAt: later(app.clock.now(), -digits() * 1e5),
      ...partColumns({
        name: `${pick(PLACES)} ${pick(THINGS)} ${model} ${digits()}-${digits()}`,
        category: pick(PART_CATEGORIES),
        compatibleMakes: [make, pick(MAKES)],
        priceTzs: digits(),
        stock: 5,
      }),
    };
  });
  await app.transaction(async (tx) => {
    for (const chunk of inChunks(rows)) await tx.insertInto('parts').values(chunk).execute();
    await indexWords(tx, 'parts', rows);
  });
}
