import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';
import { BODY_GLYPHS, ICON_NAMES } from '../../constants/icons.js';
import { hashFiles, inRoot, readIfThere } from './project.js';

const montserratCuts = { 400: '400Regular', 600: '600SemiBold', 800: '800ExtraBold' };

const charactersFrom = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// Anything else that people type is drawn in the system's font.
const latin = `${charactersFrom(0x20, 0x7e)}${charactersFrom(0xa0, 0xff)}ĨĩŨũ–—‘’“”•…€−→≈`;

const inPackage = (name) => fileURLToPath(import.meta.resolve(name));

const FORMATS = { ttf: 'truetype', woff2: 'woff2' };

const output = (name) => inRoot('assets/fonts', name);

async function writeSubset(name, source, characters, formats = FORMATS) {
  const recipe = hashFiles([source, fileURLToPath(import.meta.url)]) + characters;
  const isWritten = Object.keys(formats).every((type) => existsSync(output(`${name}.${type}`)));
  if (isWritten && readIfThere(output(`${name}.recipe`)) === recipe) return;

  const font = readFileSync(source);
  for (const [extension, targetFormat] of Object.entries(formats)) {
    const subset = await subsetFont(font, characters, { targetFormat, noLayoutClosure: true });
    writeFileSync(output(`${name}.${extension}`), subset);
  }
  writeFileSync(output(`${name}.recipe`), recipe);
}

async function writeIcons(name, { library, font, names, formats }) {
  const file = (path) => inPackage(`@react-native-vector-icons/${library}/${path}`);
  const codes = JSON.parse(readFileSync(file(`glyphmaps/${font}.json`), 'utf8'));
  const unknown = names.filter((icon) => !(icon in codes));
  if (unknown.length > 0) throw new Error(`constants/icons.js: ${font} has no ${unknown}.`);
  const icons = Object.fromEntries(names.map((icon) => [icon, codes[icon]]));
  const glyphs = String.fromCodePoint(...Object.values(icons));
  await writeSubset(name, file(`fonts/${font}.ttf`), glyphs, formats);
  writeFileSync(output(`${name}.json`), JSON.stringify(icons));
}

/** Cuts the fonts down to what the app draws, into the git-ignored assets/fonts. */
export async function subsetFonts() {
  mkdirSync(output(''), { recursive: true });
  for (const [weight, cut] of Object.entries(montserratCuts)) {
    const source = inPackage(`@expo-google-fonts/montserrat/${cut}/Montserrat_${cut}.ttf`);
    await writeSubset(`Montserrat${weight}`, source, latin);
  }
  await writeIcons('Ionicons', { library: 'ionicons', font: 'Ionicons', names: ICON_NAMES });
  await writeIcons('Bodies', {
    library: 'material-design-icons',
    font: 'MaterialDesignIcons',
    names: Object.values(BODY_GLYPHS),
    formats: { ttf: FORMATS.ttf },
  });
}
