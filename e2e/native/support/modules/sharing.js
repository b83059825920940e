import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { device, readFile, writeToCache } from '../device';

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, options) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  device.shared.push({ ...options, uri, bytes: readFile(uri) });
}

const FOLDER = 'expo-sharing';

function payloadOf(item) {
  if (typeof item === 'string') {
    return {
      value: item,
      shareType: /^http\S+$/.test(item) ? 'url' : 'text',
      mimeType: 'text/plain',
    };
  }
  const value = `${Platform.OS === 'ios' ? 'file:///group' : 'content://sender'}/${item.name}`;
  return {
    value,
    shareType: item.type.startsWith('image/') ? 'image' : 'file',
    mimeType: item.type,
  };
}

export const getSharedPayloads = () => device.incoming.map(payloadOf);

export const getResolvedSharedPayloadsAsync = async () =>
  device.incoming.map((item) => {
    const payload = payloadOf(item);
    if (payload.shareType === 'url') throw new Error('The library would fetch this address');
    if (payload.shareType === 'text') return { ...payload, contentUri: null };
    // A file that Android could not copy is listed all the same.
    const contentUri = item.bytes
      ? writeToCache(item.name, item.bytes, FOLDER)
      : `${Paths.cache.uri}/${FOLDER}/gone`;
    return { ...payload, contentUri, originalName: item.name };
  });

export function clearSharedPayloads() {
  device.incoming = [];
  const copies = new Directory(Paths.cache, FOLDER);
  if (copies.exists) copies.delete();
}
