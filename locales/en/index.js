import account from './account.js';
import bills from './bills.js';
import board from './board.js';
import bookings from './bookings.js';
import common from './common.js';
import customers from './customers.js';
import desk from './desk.js';
import drivers from './drivers.js';
import driving from './driving.js';
import emergencies from './emergencies.js';
import fields from './fields.js';
import fleet from './fleet.js';
import garages from './garages.js';
import hesabu from './hesabu.js';
import history from './history.js';
import incoming from './incoming.js';
import imports from './imports.js';
import jobs from './jobs.js';
import invitations from './invitations.js';
import money from './money.js';
import papers from './papers.js';
import parking from './parking.js';
import parts from './parts.js';
import profileChanges from './profileChanges.js';
import proofs from './proofs.js';
import providers from './providers.js';
import reminders from './reminders.js';
import repeats from './repeats.js';
import sales from './sales.js';
import sharing from './sharing.js';
import sync from './sync.js';
import vehicles from './vehicles.js';

export default [
  account,
  bills,
  board,
  bookings,
  common,
  customers,
  desk,
  drivers,
  driving,
  emergencies,
  fields,
  fleet,
  garages,
  hesabu,
  history,
  imports,
  incoming,
  jobs,
  invitations,
  money,
  papers,
  parking,
  parts,
  profileChanges,
  proofs,
  providers,
  reminders,
  repeats,
  sales,
  sharing,
  sync,
  vehicles,
];
