import sharp from 'sharp';
import { fileForm } from './localClient.js';

export const SAMPLE_VEHICLE = {
  plate: 'T123ABC',
  make: 'Toyota',
  model: 'IST',
  year: 2012,
  fuel: 'petrol',
};

export const addVehicle = (account, fields) =>
  account.create('/vehicles', { ...SAMPLE_VEHICLE, ...fields });

export const samplePhoto = (background = 'white') =>
  sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** The url of a newly stored photo. */
export const uploadPhoto = async (account) =>
  (await account.create('/files', fileForm(await samplePhoto(), 'photo.jpg'))).url;
