import { addIndex } from './frozen/columns.js';

export async function up(db) {
  await addIndex(db, 'reservations', ['vehicleId', 'status']).execute();
}
