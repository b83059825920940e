import { device, writeToCache } from '../device';

export async function getDocumentAsync() {
  if (device.picks.length === 0) return { canceled: true, assets: null };
  const { name, type, bytes } = device.picks.shift();
  const uri = writeToCache(name, bytes, 'DocumentPicker');
  return { canceled: false, assets: [{ uri, name, mimeType: type, size: bytes.length }] };
}
