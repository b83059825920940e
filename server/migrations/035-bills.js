import { addIndex, key, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';

const PAYMENT_COLUMNS = [
  ...['id', 'providerId', 'subjectType', 'subjectId', 'payerId'],
  ...['amountTzs', 'method', 'recordedBy', 'at', 'corrections'],
];

/** A payment may be one part of several, by someone with no account. SQLite needs a new table for that. */
async function allowPartPayments(db) {
  await db.schema
    .createTable('partPayments')
    .addColumn('id', 'text', key)
    .addColumn('providerId', 'text', refersTo('providers.id'))
    .addColumn('subjectType', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('part', 'integer', withDefault(0))
    .addColumn('payerId', 'text', mayReferTo('users.id'))
    .addColumn('amountTzs', 'bigint', required)
    .addColumn('method', 'text', required)
    .addColumn('recordedBy', 'text', refersTo('users.id'))
    .addColumn('at', 'text', required)
    .addColumn('corrections', 'text', withDefault('[]'))
    .addUniqueConstraint('payments_part', ['subjectType', 'subjectId', 'part'])
    .execute();
  await db
    .insertInto('partPayments')
    .columns(PAYMENT_COLUMNS)
    .expression(db.selectFrom('payments').select(PAYMENT_COLUMNS))
    .execute();
  await db.schema.dropTable('payments').execute();
  await db.schema.alterTable('partPayments').renameTo('payments').execute();
  await addIndex(db, 'payments', ['providerId', 'at', 'id']).execute();
  await addIndex(db, 'payments', ['payerId', 'at', 'id']).execute();
}

// Jobs that were finished before now get no bill, since nobody knows whether they were paid.
export async function up(db) {
  await allowPartPayments(db);
  await db.schema
    .createTable('bills')
    .addColumn('bookingId', 'text', (column) => key(column).references('bookings.id'))
    .addColumn('garageId', 'text', refersTo('providers.id'))
    .addColumn('number', 'integer', required)
    .addColumn('numberedAt', 'text', required)
    .addColumn('plate', 'text')
    .addColumn('versions', 'text', required)
    // The rest follows from the versions and payments. A withdrawn bill has no total or balance.
    .addColumn('totalTzs', 'integer')
    .addColumn('balanceTzs', 'integer')
    .addColumn('owedSince', 'text')
    .addColumn('nextServiceDate', 'text')
    .addUniqueConstraint('bills_number', ['garageId', 'number'])
    .execute();
  await addIndex(db, 'bills', ['garageId', 'owedSince', 'bookingId', 'balanceTzs']).execute();
  await addIndex(db, 'bills', ['garageId', 'numberedAt']).execute();

  await db.schema
    .createTable('jobLinks')
    .addColumn('bookingId', 'text', (column) => key(column).references('bookings.id'))
    .addColumn('token', 'text', (column) => required(column).unique())
    .execute();
}
