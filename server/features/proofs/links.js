/** Withdraws every link to a vehicle's buyer's page, for good. */
export const endLinks = (tx, vehicleId) =>
  tx.deleteFrom('proofs').where('vehicleId', '=', vehicleId).execute();
