// A spreadsheet runs a cell that starts like a formula. An apostrophe in front keeps it text, and
// goes before a real apostrophe too, so that taking one off always gives the original.
const RISKY = "[=+\\-@'\\t\\r＝＋－＠]";

export const guardFormula = (text) => text.replace(new RegExp(`^(?=${RISKY})`), "'");
export const unguardFormula = (text) => text.replace(new RegExp(`^'(?=${RISKY})`), '');
