import { api } from '../utils/api';
import { offerFile, pickedFormPart } from '../utils/files';
import { requireConnection } from './connection';
import { createTransport } from './records/createTransport.js';
import { currentRecords } from './vehicleRecords';

const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };

// A paper's title may hold anything, and must not become a path. Android reads the file's address
// with java.net.URI, which throws on brackets and carets.
const plainName = (name) =>
  name.replace(/[\\/:*?"<>|%#[\]^\s]+/g, ' ').replace(/^[. ]+/, '') || 'file';

/** Sends a picked file to `path` (`/files` unless given) and resolves to the server's answer. */
export async function uploadFile(picked, { path, params } = {}) {
  requireConnection();
  return createTransport(api).upload(await pickedFormPart(picked), { path, params });
}

/** Fetches `path` and hands it over as `name`: the share sheet on phones, a download on the web. */
export async function downloadFile(path, { name = path.split('/').at(-1), params } = {}) {
  requireConnection();
  const { bytes, type } = await createTransport(api).download(path, { params });
  await offerFile({ bytes, type, name: plainName(name) });
}

/** Where the device holds the file at `url`. It is downloaded first if it is not there yet. */
export async function localUriOf(url) {
  const { store, files } = currentRecords();
  return files.uri(await store.ensureFile(url));
}

/** Hands over the original of a record's file, offline too. `name` has no extension. */
export async function shareFile({ fileUrl, fileType }, name) {
  const uri = await localUriOf(fileUrl);
  await offerFile({ uri, type: fileType, name: plainName(name) + (EXTENSIONS[fileType] ?? '') });
}
