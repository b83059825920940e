// The workbook reader gives 20 for a cell that Excel shows as $20, and nothing for #REF!.
// Turned into text first, both become problems that name the cell.
import { namesMiles } from '../../../../domain/distance.js';
import { namesOtherCurrency } from '../../../../domain/money.js';

const attribute = (tag, name) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
const tagsIn = (xml, name) => xml.match(new RegExp(`<${name}\\s[^<>]*>`, 'g')) ?? [];

function foreignUnit(formatCode = '') {
  // `[$TSh-441]` is a symbol with its locale, and `[$-409]` a locale alone.
  const shown = formatCode
    .slice(0, 300)
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
    .replace(/&quot;/g, ' ')
    .replace(/\\/g, '');
  if (namesMiles(shown)) return 'mi';
  return namesOtherCurrency(shown) ? '¤' : null;
}

/** For each cell style, by index, a mark for miles or another currency if its format shows one. */
export function foreignUnitsByStyle(stylesXml) {
  const codes = new Map(
    tagsIn(stylesXml, 'numFmt').map((tag) => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  const cellStyles = stylesXml.slice(stylesXml.indexOf('<cellXfs'));
  return tagsIn(cellStyles, 'xf').map((tag) => foreignUnit(codes.get(attribute(tag, 'numFmtId'))));
}

const CELL_WITH_VALUE = /<c(\s[^<>]*)>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;

export const spellOutCells = (sheetXml, units) =>
  sheetXml.replace(CELL_WITH_VALUE, (cell, attributes, value) => {
    const type = attribute(attributes, 't') ?? 'n';
    const unit = type === 'n' && units[attribute(attributes, 's')];
    if (!unit && type !== 'e') return cell;
    return `<c r="${attribute(attributes, 'r')}" t="str"><v>${value} ${unit || ''}</v>`;
  });
