// An approved provider's new name and licence wait in `next…` columns, all set or all null.
import { searchTextOf } from '../../../domain/searchWords.js';

export const NO_CHANGE = {
  nextBusinessName: null,
  nextLicenceFileId: null,
  nextLicenceClasses: null,
  nextLicenceExpiryDate: null,
};

export const asChange = (checked) => ({
  nextBusinessName: checked.businessName,
  nextLicenceFileId: checked.licenceFileId,
  nextLicenceClasses: checked.licenceClasses,
  nextLicenceExpiryDate: checked.licenceExpiryDate,
});

/** The waiting values, under the names of the columns that they would replace; or null. */
export const changeIn = (row) =>
  row.nextLicenceFileId
    ? {
        businessName: row.nextBusinessName,
        licenceFileId: row.nextLicenceFileId,
        licenceClasses: row.nextLicenceClasses,
        licenceExpiryDate: row.nextLicenceExpiryDate,
      }
    : null;

/** The columns that end the wait, with the change taken or dropped. */
export function settleChange(row, isTaken) {
  const taken = isTaken && changeIn(row);
  const { businessName } = taken || row;
  return { ...taken, ...NO_CHANGE, searchText: searchTextOf(businessName, row.address) };
}

export const waitsForAdmin = (row) =>
  row?.verification === 'pending' || Boolean(row?.nextLicenceFileId);
