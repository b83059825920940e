import { createJsonStorage } from '../../utils/createJsonStorage.js';

const sizeOf = (entries) =>
  [...entries].reduce((sum, [key, text]) => sum + key.length + Buffer.byteLength(text), 0);

/** A phone's storage and files, which outlive the app. `capacity` limits the stored bytes. */
export function createMemoryDisk(entries = []) {
  const disk = {
    entries: new Map(entries),
    files: new Map(),
    secrets: new Map(),
    capacity: Infinity,
    hasRoomForFiles: true,
    /** Every `[key, text]` written, for measuring. */
    written: [],
    size: () => sizeOf(disk.entries),
    mount,
  };

  /** One run of the app. After `cutPowerAfter(n)`, the n+1st write and all that follows fail. */
  function mount(accountId) {
    let writesLeft = Infinity;
    const read =
      (action) =>
      async (...details) => {
        if (writesLeft < 0) throw new Error('The app was killed');
        return action(...details);
      };
    const write =
      (action) =>
      (...details) => {
        writesLeft -= 1;
        return read(action)(...details);
      };
    const pathOf = (name) => `${accountId}/${name}`;
    const putFile = (name, bytes) => {
      if (!disk.hasRoomForFiles) throw new Error('No space left on device');
      disk.files.set(pathOf(name), Buffer.from(bytes));
    };

    return {
      cutPowerAfter: (writes) => void (writesLeft = writes),
      storage: createJsonStorage({
        keys: read(() => [...disk.entries.keys()]),
        getMany: read((keys) => keys.map((key) => disk.entries.get(key))),
        setMany: write((pairs) => {
          if (
            disk.capacity < Infinity &&
            sizeOf(new Map([...disk.entries, ...pairs])) > disk.capacity
          ) {
            throw new Error('database or disk is full');
          }
          pairs.forEach(([key, text]) => disk.entries.set(key, text));
          disk.written.push(...pairs);
        }),
        removeMany: write((keys) => keys.forEach((key) => disk.entries.delete(key))),
      }),
      files: {
        names: read(() =>
          [...disk.files.keys()]
            .filter((path) => path.startsWith(pathOf('')))
            .map((path) => path.split('/')[1]),
        ),
        has: read((name) => disk.files.has(pathOf(name))),
        keep: write((name, picked) => putFile(name, picked.bytes)),
        write: write(putFile),
        copy: write((from, to, fromId = accountId) =>
          putFile(to, disk.files.get(`${fromId}/${from}`)),
        ),
        remove: write((name) => disk.files.delete(pathOf(name))),
        formPart: read((name, type) => new File([disk.files.get(pathOf(name))], name, { type })),
      },
      secrets: {
        get: async (key) => disk.secrets.get(key) ?? null,
        set: async (key, value) => void disk.secrets.set(key, value),
        remove: async (key) => void disk.secrets.delete(key),
      },
    };
  }

  return disk;
}
