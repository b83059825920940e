import { addProvider } from './providers.js';

export const SAMPLE_PROFILE = {
  area: 'Dar es Salaam and Pwani',
  languages: ['sw', 'en'],
  experienceYears: 8,
  dailyRateTzs: 40000,
};

/** For tests and the demo: an approved driver with a published profile. */
export async function addDriver(app, account, { profile, ...application } = {}) {
  const { id } = await addProvider(app, account, 'driver', application);
  return account.must('PATCH', `/drivers/${id}`, { ...SAMPLE_PROFILE, ...profile });
}
