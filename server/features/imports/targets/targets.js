// What a sheet can be imported as. Each has a folder here: `sheet.js` declares its columns (see
// read/columns.js) and reads its rows in a worker; `plan` turns rows into edits (see storeImport.js).
// The answer lists, under `list`, what each row does, with the stored entry of `resource` if one is named.
import { z } from 'zod';
import { RESOURCES } from '../../../../domain/records/resources.js';
import { boolean, number, string } from '../../../answers.js';
import { planFleet } from './fleet/plan.js';
import { planHistory } from './history/plan.js';
import { planMoney } from './money/plan.js';

const change = z.object({ field: string, value: z.unknown(), was: z.unknown() });

export const TARGETS = {
  history: {
    name: 'history',
    resource: 'service-records',
    list: 'records',
    shown: RESOURCES['service-records'].fields.extend({ vehicleId: string, plate: string }),
    plan: planHistory,
  },
  money: {
    name: 'money',
    list: 'entries',
    shown: RESOURCES.expenses.fields
      .pick({ date: true, litres: true, fuelUnit: true, odometerKm: true })
      .extend({
        place: string,
        vehicleId: string,
        plate: string,
        kind: string,
        amountTzs: number,
        note: string.nullish(),
      }),
    plan: planMoney,
  },
  fleet: {
    name: 'fleet',
    resource: 'vehicles',
    list: 'vehicles',
    shown: RESOURCES.vehicles.fields.extend({ isNew: boolean, changes: z.array(change) }),
    plan: planFleet,
  },
};
