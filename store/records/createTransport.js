import { MAX_IDS_PER_QUESTION } from '../../domain/records/lostEntries.js';
import { TRANSFER_TIMEOUT_MS } from '../../utils/createApiClient.js';

// A full page of changes over a 2G link takes longer than an ordinary request may.
const SYNC_TIMEOUT_MS = 60_000;

/** The record store's requests. With `accountId`, they are never sent as another account. */
export function createTransport(api, accountId) {
  const transfer = { accountId, timeout: TRANSFER_TIMEOUT_MS };
  const ask = async (path, body) =>
    (await api.post(path, body, { accountId, timeout: SYNC_TIMEOUT_MS })).data;
  return {
    sync: (body) => ask('/me/sync', body),
    known: async (ids) => (await ask('/me/sync/known', { ids })).items,
    /** A Map of each url to its bytes, or to null where the server has none. */
    async sizes(all) {
      const sizes = new Map();
      for (let at = 0; at < all.length; at += MAX_IDS_PER_QUESTION) {
        const urls = all.slice(at, at + MAX_IDS_PER_QUESTION);
        const { bytes } = await ask('/files/sizes', { urls });
        urls.forEach((url, index) => sizes.set(url, bytes[index]));
      }
      return sizes;
    },
    async upload(formPart, { path = '/files', params } = {}) {
      const form = new FormData();
      form.append('file', formPart);
      // Unless told, axios labels a form as url-encoded on phones. The platform adds the boundary.
      const headers = { 'Content-Type': 'multipart/form-data' };
      return (await api.post(path, form, { ...transfer, params, headers })).data;
    },
    async download(path, { params } = {}) {
      const answer = await api.get(path, { ...transfer, params, responseType: 'arraybuffer' });
      return { bytes: new Uint8Array(answer.data), type: answer.headers['content-type'] };
    },
  };
}
