// `provider`: applied for with a licence, and approved by an admin. `works`: is asked for work.
const TRAITS = {
  owner: {},
  garage: { provider: true, works: true },
  mechanic: { works: true },
  driver: { provider: true, works: true },
  yard: { provider: true, works: true },
  supplier: { provider: true, works: true },
  responder: { provider: true, works: true },
  admin: {},
};

/** The roles that an account can hold, in the order in which they are shown. */
export const ROLES = Object.keys(TRAITS);
export const PROVIDER_ROLES = ROLES.filter((role) => TRAITS[role].provider);
export const WORKING_ROLES = ROLES.filter((role) => TRAITS[role].works);
