/** More than any phone's camera makes in its usual mode, and too much to unpack safely. */
export const MAX_IMAGE_PIXELS = 110_000_000;
export const PDF = 'application/pdf';
export const HEAD_BYTES = 64;

const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/heic': /^.{4}ftyp(?:he[iv][cxms]|m[is]f1)/s,
  // Web portals often send a byte order mark or blank lines before a PDF.
  [PDF]: /^(?:\xef\xbb\xbf)?\s*%PDF-/,
};

/** A file's type by its first bytes, whatever its name says; undefined for one that we don't know. */
export function typeOfContent(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  return Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(head));
}

/** The size that keeps a picture's shape within a number of pixels. It never enlarges. */
export function sizeWithin({ width, height }, pixels) {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  const side = (length) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

/**
 * What there is to see of stored files (`fileUrl`, `fileType`, `previews`) or picked ones (`uri`, `type`):
 * pages of `{ file, url }` or `{ file, uri }`, and `{ file, problem }` where a PDF has no picture.
 */
export const pagesOf = (files) =>
  files.flatMap((file) => {
    if ((file.fileType ?? file.type) !== PDF) return [{ file, url: file.fileUrl, uri: file.uri }];
    const pages = (file.previews ?? []).map((url) => ({ file, url }));
    const problem = file.previewProblem ?? (pages.length === 0 && 'pdf_not_uploaded');
    return problem ? [...pages, { file, problem }] : pages;
  });
