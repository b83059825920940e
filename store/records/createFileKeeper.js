import { resourcesWhere } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { HOUR } from '../../domain/time.js';
import { ApiError } from '../../utils/ApiError.js';
import { fileNameOf, isQueuedFile, isQueuedUrl, queuedAt } from './fileNames.js';

const WITH_FILES = resourcesWhere(({ hasFile }) => hasFile);

const urlsOf = ({ fileUrl, previews }) => [...(previews ?? []), ...(fileUrl ? [fileUrl] : [])];

function namesInUse(vehicleRecords, edits, ownPapers) {
  const urls = [
    ...ownPapers.flatMap(urlsOf),
    ...vehicleRecords.flatMap((one) =>
      WITH_FILES.flatMap((resource) =>
        recordsOf(one, resource)
          .filter(({ fileUrl }) => fileUrl)
          .flatMap(urlsOf),
      ),
    ),
    ...edits.flatMap(({ fields, file }) => [
      ...urlsOf(fields),
      ...urlsOf({ fileUrl: file?.uploaded?.url, previews: file?.uploaded?.previews }),
    ]),
  ];
  return new Set(urls.map(fileNameOf));
}

/** Keeps the device's files in step with its records: each is downloaded once, and goes with them. */
export function createFileKeeper({ accountId, files, transport, withLock, now, isClosed }) {
  // Files opened since the app started that belong to no record, such as the photo of a spare part.
  // `clearUnused` spares them.
  const visitors = new Set();
  let inUse = new Set();

  /** Resolves to the name of the file at `url`, once it is on the device. */
  async function ensure(url) {
    const name = fileNameOf(url);
    if (await files.has(name)) return name;
    if (isQueuedUrl(url)) throw new ApiError({ reason: 'file_lost' });
    await withLock(`file-download/${accountId}/${name}`, async () => {
      if (await files.has(name)) return;
      const { bytes, type } = await transport.download(url);
      if (isClosed()) throw new ApiError({ reason: 'signed_out' });
      await files.write(name, bytes, type).catch(() => {
        throw new ApiError({ reason: 'storage_full' });
      });
    });
    return name;
  }

  /**
   * `ensure`, for a file that the user opens. A record's file is not added to `visitors`, so that
   * it is erased when its vehicle is deleted or no longer shared.
   */
  function open(url, vehicleRecords) {
    const name = fileNameOf(url);
    if (!inUse.has(name) && !namesInUse(vehicleRecords, [], []).has(name)) visitors.add(name);
    return ensure(url);
  }

  async function clearUnused(vehicleRecords, edits, { queueIsWhole, ownPapers }) {
    inUse = namesInUse(vehicleRecords, edits, ownPapers);
    inUse.forEach((name) => visitors.delete(name));
    for (const name of await files.names()) {
      // A fresh file may belong to an edit that another tab is about to write.
      const isSpared = isQueuedFile(name)
        ? !queueIsWhole || now() - queuedAt(name) < HOUR
        : visitors.has(name);
      if (!inUse.has(name) && !isSpared) await files.remove(name);
    }
  }

  return { ensure, open, clearUnused };
}
