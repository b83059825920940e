import sharp from 'sharp';

const GAP = 24;
const RADIUS = 28;
const GROUND = '#DEDEE3';

/** Writes pictures of one size side by side, with round corners, as a palette PNG. */
export async function writeStrip(pictures, file) {
  const { width, height } = await sharp(pictures[0]).metadata();
  const size = `width="${width}" height="${height}"`;
  const mask = {
    input: Buffer.from(`<svg ${size}><rect ${size} rx="${RADIUS}"/></svg>`),
    blend: 'dest-in',
  };
  const layers = await Promise.all(
    pictures.map(async (picture, index) => ({
      input: await sharp(picture).composite([mask]).toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const canvas = { width: GAP + pictures.length * (width + GAP), height: height + 2 * GAP };
  return sharp({ create: { ...canvas, channels: 3, background: GROUND } })
    .composite(layers)
    .png({ palette: true, dither: 0, effort: 10 })
    .toFile(file);
}
