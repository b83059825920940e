import { addIndex, key, refersTo, required } from './frozen/columns.js';

const goesWithVehicle = (column) => refersTo('vehicles.id')(column).onDelete('cascade');

export async function up(db) {
  // What became of a vehicle's readings, plate, make and chassis number. It names no person.
  await db.schema
    .createTable('vehicleTrail')
    .addColumn('vehicleId', 'text', goesWithVehicle)
    .addColumn('recordId', 'text', required)
    .addColumn('field', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('was', 'text', required)
    .execute();
  await addIndex(db, 'vehicleTrail', ['vehicleId', 'recordId']).execute();

  // The links that open a buyer's page.
  await db.schema
    .createTable('proofs')
    .addColumn('id', 'text', key)
    .addColumn('vehicleId', 'text', goesWithVehicle)
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('costs', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'proofs', ['vehicleId']).execute();
}
