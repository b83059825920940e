export async function samplePhoto(name = 'IMG_1.jpg') {
  const create = { width: 400, height: 300, channels: 3, background: 'white' };
  const bytes = await globalThis.outside.sharp({ create }).jpeg().toBuffer();
  return { name, type: 'image/jpeg', bytes };
}

export const samplePdf = (name, size = 100) => ({
  name,
  type: 'application/pdf',
  bytes: Buffer.alloc(size, '%PDF-1.7 '),
});
