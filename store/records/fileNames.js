// A record's `fileUrl` is the server's path or, until the server has the file, `device:<name>`.
const QUEUED_SCHEME = 'device:';
const QUEUED_PREFIX = 'queued_';

export const queuedFileName = (now, id) => `${QUEUED_PREFIX}${now}_${id}`;
export const isQueuedFile = (name) => name.startsWith(QUEUED_PREFIX);
export const queuedAt = (name) => Number(name.split('_')[1]);

export const queuedUrl = (name) => QUEUED_SCHEME + name;
export const isQueuedUrl = (url) => typeof url === 'string' && url.startsWith(QUEUED_SCHEME);

/** The name under which the device keeps the file at `url`. */
export const fileNameOf = (url) =>
  (isQueuedUrl(url) ? url.slice(QUEUED_SCHEME.length) : url).replace(/[^\w-]/g, '-');
