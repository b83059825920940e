import { PART_CATEGORIES } from '../../domain/parts/catalogue.js';

export const categoryName = (t, category) =>
  PART_CATEGORIES.includes(category) ? t(`parts.category.${category}`) : category;

/** The shop's categories, and a part's `own` if it has another. */
export const categoryOptions = (t, own) =>
  [...new Set([...PART_CATEGORIES, own])]
    .filter(Boolean)
    .map((value) => ({ value, label: categoryName(t, value) }));
