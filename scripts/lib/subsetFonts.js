import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../../constants/icons.js';
import { hashFiles, inRoot, readIfThere } from './project.js';

const montserratCuts = { 400: '400Regular', 600: '600SemiBold', 800: '800ExtraBold' };

const charactersFrom = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// Anything else that people type is drawn in the system's font.
const latin = `${charactersFrom(0x20, 0x7e)}${charactersFrom(0xa0, 0xff)}ĨĩŨũ–—‘’“”•…€−→≈`;

const inPackage = (name) => fileURLToPath(import.meta.resolve(name));
const iconFont = inPackage('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const iconNames = inPackage('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

const output = (name) => inRoot('assets/fonts', name);

function listedIcons() {
  const codes = JSON.parse(readFileSync(iconNames, 'utf8'));
  const unknown = ICON_NAMES.filter((name) => !(name in codes));
  if (unknown.length > 0) throw new Error(`constants/icons.js: Ionicons has no ${unknown}.`);
  return Object.fromEntries(ICON_NAMES.map((name) => [name, codes[name]]));
}

async function writeSubset(name, source, characters) {
  const recipe = hashFiles([source, fileURLToPath(import.meta.url)]) + characters;
  const isWritten = existsSync(output(`${name}.ttf`)) && existsSync(output(`${name}.woff2`));
  if (isWritten && readIfThere(output(`${name}.recipe`)) === recipe) return;

  const font = readFileSync(source);
  for (const [extension, targetFormat] of Object.entries({ ttf: 'truetype', woff2: 'woff2' })) {
    const subset = await subsetFont(font, characters, { targetFormat, noLayoutClosure: true });
    writeFileSync(output(`${name}.${extension}`), subset);
  }
  writeFileSync(output(`${name}.recipe`), recipe);
}

/** Cuts the fonts down to what the app draws, into the git-ignored assets/fonts. */
export async function subsetFonts() {
  mkdirSync(output(''), { recursive: true });
  for (const [weight, cut] of Object.entries(montserratCuts)) {
    const source = inPackage(`@expo-google-fonts/montserrat/${cut}/Montserrat_${cut}.ttf`);
    await writeSubset(`Montserrat${weight}`, source, latin);
  }
  const icons = listedIcons();
  const glyphs = String.fromCodePoint(...Object.values(icons));
  await writeSubset('Ionicons', iconFont, glyphs);
  writeFileSync(output('Ionicons.json'), JSON.stringify(icons));
}
