import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS, FOLDERS_OF_COPIES } from '../constants/cacheFolders';
import { ApiError } from './ApiError.js';

const exportFolder = () => new Directory(Paths.cache, EXPORTS);
const folderOf = (accountId) => new Directory(Paths.document, 'files', accountId);
const create = (folder) => folder.create({ intermediates: true, idempotent: true });

function removeIfThere(item) {
  if (item.exists) item.delete();
}

/** React Native streams a form's file from its uri. */
export const pickedFormPart = async ({ uri, name, type }) => ({
  uri,
  name: name ?? 'file',
  type: type ?? 'application/octet-stream',
});

/**
 * One account's files in the document directory, which the system never clears. Callers hold only
 * names, because iOS moves that directory at each update.
 */
export function openFileStore(accountId) {
  const folder = folderOf(accountId);
  const fileAt = (name) => new File(folder, name);

  /** A file gets its name only when it is complete. */
  async function place(name, fill) {
    create(folder);
    const draft = fileAt(`${name}.part`);
    try {
      removeIfThere(draft);
      await fill(draft);
      await draft.move(fileAt(name), { overwrite: true });
    } catch (error) {
      removeIfThere(fileAt(`${name}.part`));
      throw error;
    }
  }

  return {
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    has: async (name) => fileAt(name).exists,
    uri: async (name) => fileAt(name).uri,
    async keep(name, { uri }) {
      const source = new File(uri);
      if (!source.exists) throw new ApiError({ reason: 'file_lost' });
      await place(name, (draft) => source.copy(draft));
    },
    write: (name, bytes) => place(name, (draft) => draft.write(bytes)),
    copy: (from, to, fromAccountId = accountId) =>
      place(to, (draft) => new File(folderOf(fromAccountId), from).copy(draft)),
    remove: async (name) => removeIfThere(fileAt(name)),
    formPart: (name, type) => pickedFormPart({ uri: fileAt(name).uri, name, type }),
    async clearCopies() {
      for (const name of FOLDERS_OF_COPIES) removeIfThere(new Directory(Paths.cache, name));
    },
  };
}

/** Opens the share sheet for `bytes`, or for the local file at `uri`, under the given name. */
export async function offerFile({ bytes, uri, name, type }) {
  create(exportFolder());
  const file = new File(exportFolder(), name);
  removeIfThere(file);
  await (bytes ? file.write(bytes) : new File(uri).copy(file));
  await shareAsync(file.uri, { mimeType: type?.split(';')[0], dialogTitle: name });
}
