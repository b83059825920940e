export const customersRoutes = [
  {
    name: 'GarageCustomers',
    path: 'garage/customers',
    folder: 'garage',
    tab: { role: 'garage', order: 3, icon: 'person-outline', label: 'customers.title' },
  },
  {
    name: 'GarageCustomer',
    path: 'garage/customers/:id',
    folder: 'garage',
    tour: { id: ':customer' },
  },
  // The token is in the query, which no log holds.
  { name: 'KeepJob', path: 'keep', folder: 'owner', tour: { token: ':jobLink' } },
  { name: 'RecordOffer', path: 'record-offers/:id', folder: 'owner', tour: { id: ':recordOffer' } },
];
