import { filesOf, paperSeries } from '../../domain/records/papers.js';
import { dateInTanzania } from '../../domain/time.js';
import { valueKey } from '../accountKeys.js';
import { fileNameOf, isQueuedUrl } from './fileNames.js';

export const MOST_BYTES_UNASKED = 20 * 2 ** 20;

/** `{ id, pages, originals }` for each paper that is in force or to come. Others are fetched when opened. */
function currentPapers(vehicleRecords, today) {
  return vehicleRecords
    .filter(({ vehicle }) => !vehicle.deletedAt)
    .flatMap((vehicleRecord) =>
      paperSeries(vehicleRecord.documents, { today })
        .flatMap(({ papers, earlier }) => papers.filter((paper) => !earlier.includes(paper)))
        .filter(({ expiryDate }) => !expiryDate || expiryDate >= today)
        .map((paper) => {
          const files = filesOf(vehicleRecord, paper).filter((one) => !isQueuedUrl(one.fileUrl));
          const isDrawn = ({ previews }) => previews?.length > 0;
          return {
            id: paper.id,
            pages: files.flatMap((file) => (isDrawn(file) ? file.previews : [file.fileUrl])),
            originals: files.filter(isDrawn).map(({ fileUrl }) => fileUrl),
          };
        }),
    );
}

/**
 * Brings the files of current papers to the device. `report` takes `papersAway`, the ids of those that
 * cannot be shown offline yet, and `download`: `{ bytes, isPutOff }` while mobile data holds it back.
 */
export function createPaperFetcher(device) {
  const { accountId, storage, files, transport, ensure, isMetered, now } = device;
  const { currentRecords, report, isClosed } = device;
  // `{ bytes }` that the user has agreed to, or `{ isPutOff }`. It holds until all papers are here.
  const answerKey = valueKey(accountId, 'downloadAnswer');
  const sizes = new Map();
  const unavailable = new Set();
  let lastPass = Promise.resolve();

  async function survey() {
    const present = new Set(await files.names());
    const papers = currentPapers(currentRecords(), dateInTanzania(now()));
    const isMissing = (url) => !present.has(fileNameOf(url));
    const tell = () =>
      report({
        papersAway: papers.filter(({ pages }) => pages.some(isMissing)).map(({ id }) => id),
      });
    tell();
    const urls = [...papers.flatMap((one) => one.pages), ...papers.flatMap((one) => one.originals)];
    return {
      missing: [...new Set(urls)].filter((url) => isMissing(url) && !unavailable.has(url)),
      arrived(url) {
        present.add(fileNameOf(url));
        tell();
      },
    };
  }

  async function mayUseMobileData(urls) {
    const unknown = urls.filter((url) => !sizes.has(url));
    for (const [url, size] of await transport.sizes(unknown)) sizes.set(url, size);
    const bytes = urls.reduce((sum, url) => sum + sizes.get(url), 0);
    const answer = await storage.get(answerKey);
    if (bytes <= (answer?.bytes ?? MOST_BYTES_UNASKED)) return true;
    report({ download: { bytes, isPutOff: Boolean(answer?.isPutOff) } });
    return false;
  }

  async function fetchMissing() {
    const { missing, arrived } = await survey();
    let isAgreed = false;
    for (const [at, url] of missing.entries()) {
      if (isClosed()) return false;
      // Asked before each file, since a phone can leave the Wi-Fi half way.
      if (!isAgreed && (await isMetered())) {
        isAgreed = await mayUseMobileData(missing.slice(at));
        if (!isAgreed) return false;
      }
      if (at === 0) report({ download: null });
      try {
        await ensure(url);
        arrived(url);
      } catch (error) {
        if (error.status === 403 || error.status === 404) unavailable.add(url);
        else if (error.status !== 500) throw error;
      }
    }
    report({ download: null });
    if (await storage.get(answerKey)) await storage.removeMany([answerKey]);
    return true;
  }

  return {
    survey,
    /** Resolves to false if files are held back. */
    fetch() {
      const pass = lastPass.then(fetchMissing);
      lastPass = pass.catch(() => {});
      return pass;
    },
    async answer({ bytes }, agrees) {
      await storage.set(answerKey, agrees ? { bytes } : { isPutOff: true });
      report({ download: agrees ? null : { bytes, isPutOff: true } });
    },
  };
}
