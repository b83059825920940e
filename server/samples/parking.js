// For tests and the demo.
import { addProvider } from './providers.js';

/** An approved yard with a space A1, A2, … for each of `rates`. */
export async function addSampleYard(app, operator, { rates = [1000], ...fields } = {}) {
  const yard = await addProvider(app, operator, 'yard', fields);
  const spaces = [];
  for (const [index, hourlyRateTzs] of rates.entries()) {
    spaces.push(
      await operator.create('/parking-spaces', { label: `A${index + 1}`, hourlyRateTzs }),
    );
  }
  return { ...yard, spaces };
}
