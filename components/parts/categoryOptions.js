import { PART_CATEGORIES } from '../../domain/parts/catalogue.js';

export const categoryOptions = (t) =>
  PART_CATEGORIES.map((value) => ({ value, label: t(`parts.category.${value}`) }));
