import { sql } from 'kysely';
import { addIndex, mayReferTo } from './frozen/columns.js';

const NEXT_COLUMNS = ['nextBusinessName', 'nextLicenceClasses', 'nextLicenceExpiryDate'];

export async function up(db) {
  // A new name and licence, which wait for an admin beside the approved ones.
  const providers = db.schema.alterTable('providers');
  for (const name of NEXT_COLUMNS) await providers.addColumn(name, 'text').execute();
  await providers.addColumn('nextLicenceFileId', 'text', mayReferTo('files.id')).execute();
  await addIndex(db, 'providers', ['nextLicenceFileId']).execute();

  // Until now a change overwrote the profile. The approved name is in the last decision. The
  // approved licence is lost, so such a profile stays unlisted until an admin decides.
  await sql`
    update providers set
      "nextBusinessName" = "businessName",
      "nextLicenceFileId" = "licenceFileId",
      "nextLicenceClasses" = "licenceClasses",
      "nextLicenceExpiryDate" = "licenceExpiryDate",
      "businessName" = (
        select d."businessName" from "providerDecisions" d
        where d."providerId" = providers.id order by d.revision desc limit 1
      )
    where verification = 'pending' and decision = 'approved'`.execute(db);
}
