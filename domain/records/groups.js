// The edits of one save share a `group`, and apply together or not at all.

/** The reason given for an edit that was sound, but whose group held one that was not. */
export const GROUP_REFUSED = 'group_refused';

/** Edits as a list of groups, each at the place of its first edit. One with no `group` is alone. */
export function inGroups(edits) {
  const groups = new Map();
  for (const edit of edits) {
    const name = edit.group ?? edit;
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(edit);
  }
  return [...groups.values()];
}
