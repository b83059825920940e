import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(textOf).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/**
 * A template whose values stay text, unless this tag made them. Lists are joined; null, undefined
 * and false give nothing. Quote every attribute.
 */
export const html = (parts, ...values) =>
  new Markup(
    parts.map((part, index) => part.replace(/\n\s*/g, ' ') + textOf(values[index])).join(''),
  );
