import { groupThousands } from '../../domain/numbers.js';
import { TextField } from './TextField';

const grouped = (value) => (typeof value === 'number' ? groupThousands(value) : value);

/** For quantities such as kilometres. A year, which is not grouped, is a TextField. */
export function NumberField(props) {
  return <TextField keypad="number" display={grouped} {...props} />;
}
