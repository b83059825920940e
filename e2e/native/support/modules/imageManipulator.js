import { readFile, writeToCache } from '../device';

const { sharp } = globalThis.outside;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

// As on a phone, loading turns the picture upright and saving drops its metadata.
async function render(source, steps) {
  const loaded = sharp(source.pixels ?? readFile(source)).autoOrient();
  const { data: pixels, info } = await steps
    .reduce((image, step) => step(image), loaded)
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  return {
    ...size,
    pixels,
    release() {},
    async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
      const quality = Math.max(1, Math.round(compress * 100));
      const bytes = await sharp(pixels).toFormat(format, { quality }).toBuffer();
      return { ...size, uri: writeToCache(`image.${format}`, bytes, 'ImageManipulator') };
    },
  };
}

export const ImageManipulator = {
  manipulate(source) {
    let steps = [];
    const withSteps = (next) => {
      steps = next;
      return context;
    };
    const context = {
      resize({ width, height }) {
        const fit = width && height ? 'fill' : 'inside';
        return withSteps([...steps, (image) => image.resize(width, height, { fit })]);
      },
      rotate: (degrees) => withSteps([...steps, (image) => image.rotate(degrees)]),
      reset: () => withSteps([]),
      renderAsync: () => render(source, steps),
      release() {},
    };
    return context;
  },
};
