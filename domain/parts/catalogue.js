import { z } from 'zod';
import * as field from '../fields.js';
import { MAKES } from '../makes.js';
import { groupThousands, splitNumber, tidy } from '../numbers.js';
import { searchTextOf, searchWords } from '../searchWords.js';

export const PART_CATEGORIES = [
  'brakes',
  'filters',
  'oils',
  'tyres',
  'batteries',
  'suspension',
  'engine',
  'transmission',
  'cooling',
  'electrics',
  'lights',
  'body',
  'other',
];

/** One of the shop's own categories, or any other words. */
export const partCategory = field.text(40);

export const MAX_PARTS_PER_SUPPLIER = 5000;
const MAX_STOCK = 100_000;
const MAX_MAKES = 30;

const squash = (text) => searchWords(text).join('');
const SHORT_MAKES = new Map([
  ['vw', 'volkswagen'],
  ['benz', 'mercedesbenz'],
  ['mercedes', 'mercedesbenz'],
]);

/** The same for every way of writing a make: "LAND-ROVER" and "Land Rover", "VW" and "Volkswagen". */
export const makeKey = (make) => SHORT_MAKES.get(squash(make)) ?? squash(make);

/** A part that names no make fits any. */
export const fitsMake = ({ compatibleMakes }, make) =>
  compatibleMakes.length === 0 || compatibleMakes.some((own) => makeKey(own) === makeKey(make));

/** Each make once, in its usual spelling if it has one. */
export function distinctMakes(makes) {
  const usual = (make) => MAKES.find((name) => makeKey(name) === makeKey(make)) ?? make;
  return [...new Map(makes.map((make) => [makeKey(make), usual(make)])).values()];
}

/** A part number such as 04465-52260 is also kept in one piece, since people type it both ways. */
export function partSearchText({ name, category, compatibleMakes }) {
  const joined = name.split(/\s+/).filter((token) => searchWords(token).length > 1);
  const ownCategory = PART_CATEGORIES.includes(category) ? '' : category;
  return searchTextOf(name, ownCategory, ...joined.map(squash), ...compatibleMakes);
}

function readStock(typed) {
  const number = splitNumber(tidy(String(typed)));
  const isWhole = number && Number(number.decimals) === 0 && number.whole <= MAX_STOCK;
  return isWhole ? { value: number.whole } : { problem: 'part_stock_range' };
}

const words = (maxLength) => field.text(maxLength).refine(squash, 'not_valid');
const stock = field.typed(readStock, `How many there are, 0 to ${groupThousands(MAX_STOCK)}`);

const makes = z.array(words(40)).max(MAX_MAKES);

/** Makes typed in one box, with commas between them. */
export const typedMakes = z
  .string()
  .transform((list) => list.split(/[,;/]/).filter(squash))
  .transform((list) => list.map((make) => make.trim()))
  .refine((list) => makes.safeParse(list).success, 'too_long');

export const partFields = z.object({
  name: words(100),
  category: partCategory,
  compatibleMakes: makes.transform(distinctMakes).default([]),
  priceTzs: field.money.refine((price) => price !== 0, 'part_price_zero'),
  stock,
  photoUrl: field.optional(field.fileUrl),
});

export const partChanges = partFields.partial().extend({
  stockWas: stock.describe('The stock that the editor saw; refused if it has moved').optional(),
});
