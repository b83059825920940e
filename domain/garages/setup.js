import { z } from 'zod';
import { scheduleFields } from './hours.js';
import { MAX_SERVICES, serviceFields } from './services.js';

/** What a garage chooses when it applies. */
export const garageSetup = scheduleFields.omit({ closedDays: true }).extend({
  services: z.array(serviceFields).min(1, 'last_service').max(MAX_SERVICES, 'too_many_services'),
});
