/** Files that were sent to be read before their form was saved. The queue does not send them again. */
export function createEarlyUploads(transport) {
  // By the picked file's uri, and once it is saved by its name in the queue.
  const uploads = new Map();

  function move(from, to) {
    const upload = uploads.get(from);
    uploads.delete(from);
    if (upload && to) uploads.set(to, upload);
    return upload;
  }

  return {
    /** Resolves to the server's answer. */
    start({ uri }, makeFormPart) {
      if (!uploads.has(uri)) {
        const upload = makeFormPart().then((formPart) => transport.upload(formPart));
        uploads.set(uri, upload);
        upload.catch(() => uploads.delete(uri));
      }
      return uploads.get(uri);
    },
    queuedAs: (name, { uri }) => move(uri, name),
    /** The answer for a queued file, also of an upload still under way. Only the first call gets it. */
    take: async (name) => move(name)?.catch(() => undefined),
  };
}
