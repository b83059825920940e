import { sql } from 'kysely';
import { addIndex, refersTo, required } from './frozen/columns.js';

const LONG_AGO = '2000-01-01T00:00:00.000Z';
const ROWS_AT_ONCE = 500;
const KEY = /^(reminder\/([^/]+)\/.*)\/(lead|due)(?:-\d+)?$|^(licence:([^:]+):[^:]+):(\w+)$/;

async function vehicleIdsOf(db, recordIds) {
  if (recordIds.length === 0) return new Map();
  const records = db.selectFrom('records').select(['id', 'vehicleId']).where('id', 'in', recordIds);
  return new Map((await records.execute()).map(({ id, vehicleId }) => [id, vehicleId]));
}

async function remember(db, notices) {
  const parts = notices.map(({ key }) => key.match(KEY) ?? []);
  const vehicleIds = await vehicleIdsOf(db, parts.map((part) => part[2]).filter(Boolean));
  const rows = notices
    .map(({ userId, key, type, params, link, createdAt }, index) => {
      const [, topic, recordId, stage, licenceTopic, driverId, licenceStage] = parts[index];
      return {
        ...{ userId, key, noticeKey: key, createdAt, sendAt: createdAt },
        source: driverId ? 'drivers' : 'vehicles',
        subjectId: driverId ?? vehicleIds.get(recordId),
        topic: topic ?? licenceTopic,
        stage: stage ?? licenceStage,
        said: JSON.stringify({ type, params: JSON.parse(params), link }),
      };
    })
    .filter(({ subjectId }) => subjectId);
  if (rows.length > 0) await db.insertInto('toldDeadlines').values(rows).execute();
}

/** What has been told stays told. */
async function rememberNotices(db) {
  for (let last = { userId: '', key: '' }; last;) {
    const notices = await db
      .selectFrom('notices')
      .selectAll()
      .where(
        sql`(${sql.ref('userId')}, ${sql.ref('key')})`,
        '>',
        sql`(${last.userId}, ${last.key})`,
      )
      .where((eb) => eb.or([eb('type', 'like', 'reminder.%'), eb('type', '=', 'driverLicence')]))
      .orderBy('userId')
      .orderBy('key')
      .limit(ROWS_AT_ONCE)
      .execute();
    await remember(db, notices);
    last = notices.at(-1);
  }
}

/** A waiting reminder gives up its text, to be worded when it is sent. */
async function unwordWaitingReminders(db) {
  const noticeId = sql`substr(messages.id, length(messages.id) - 35)`;
  const waiting = await db
    .selectFrom('messages')
    .innerJoin('notices', (join) =>
      join.onRef('notices.userId', '=', 'messages.userId').on('notices.id', '=', noticeId),
    )
    .innerJoin('toldDeadlines as told', (join) =>
      join.onRef('told.userId', '=', 'notices.userId').onRef('told.key', '=', 'notices.key'),
    )
    .select(['messages.id', 'notices.key'])
    .where('status', '=', 'queued')
    .execute();
  for (const { id, key } of waiting) {
    const fields = { kind: 'deadlines', cause: JSON.stringify([key]), subject: null, text: null };
    await db.updateTable('messages').set(fields).where('id', '=', id).execute();
  }
}

export async function up(db) {
  // A row for each thing said to a person about a deadline that still stands. `noticeKey` is its
  // entry in the bell, and `dueAt` is set until its SMS and e-mail are queued, not before `sendAt`.
  await db.schema
    .createTable('toldDeadlines')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('said', 'text', required)
    .addColumn('noticeKey', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('sendAt', 'text', required)
    .addColumn('dueAt', 'text')
    .addPrimaryKeyConstraint('toldDeadlines_key', ['userId', 'key'])
    .execute();
  await addIndex(db, 'toldDeadlines', ['subjectId']).execute();
  await addIndex(db, 'toldDeadlines', ['dueAt', 'userId']).where('dueAt', 'is not', null).execute();

  await db.schema.alterTable('notices').addColumn('settledAt', 'text').execute();
  // A message with a `kind` has no text: it is worded from its `cause` when it is sent.
  for (const column of ['kind', 'cause']) {
    await db.schema.alterTable('messages').addColumn(column, 'text').execute();
  }

  await rememberNotices(db);
  await unwordWaitingReminders(db);
  // Every vehicle's notices are worked out again by today's rules.
  await db.updateTable('vehicles').set({ noticeAt: LONG_AGO }).execute();
}
