/** Names an entry from the little that is kept about it in a list of edits. */
export function entryName({ name, preset, type }, t) {
  if (name) return name;
  if (preset) return t(`preset.${preset}`);
  return type ? t(`documentType.${type}`) : null;
}
