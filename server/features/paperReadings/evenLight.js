import sharp from 'sharp';

/** In an evened picture, what is darker than this is print. */
export const INK = 170;
const LONGEST_SIDE = 2400;
// The paper's own shade is the median of a window several letters wide, found on a small copy.
const SMALL_SIDE = 400;
const WINDOW = 11;

sharp.cache(false);

const rawOf = (image) => image.greyscale().raw().toBuffer({ resolveWithObject: true });
const within = (side) => ({ width: side, height: side, fit: 'inside' });

export const asImage = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

const fromRaw = ({ data, info }) => ({ pixels: data, width: info.width, height: info.height });

/** A picture as `{ pixels, width, height }`: dark print on white, whatever light and shade lay on it. */
export async function evenLight(path) {
  const source = sharp(path, { failOn: 'none', limitInputPixels: false })
    .autoOrient()
    .flatten({ background: 'white' });
  const page = fromRaw(await rawOf(source.resize(within(LONGEST_SIDE))));
  const { pixels, width, height } = page;
  const small = fromRaw(await rawOf(asImage(page).resize(within(SMALL_SIDE))));
  const window = Math.min(WINDOW, small.width, small.height);
  const shades = fromRaw(await rawOf(asImage(small).median(window)));
  const { data: paper } = await rawOf(asImage(shades).resize(width, height, { fit: 'fill' }));

  for (let at = 0; at < pixels.length; at += 1) {
    const ratio = (pixels[at] + 8) / (paper[at] + 8);
    // Much lighter than its ground is white print, on a coloured band or a dark screen.
    const shade = ratio > 1.25 ? 1.25 / ratio : ratio;
    pixels[at] = Math.max(0, Math.min(255, (shade - 0.2) * 350));
  }
  return page;
}
