import { device, readFile } from '../device';

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, options) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  device.shared.push({ ...options, uri, bytes: readFile(uri) });
}
