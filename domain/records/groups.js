// The edits of one save share a `group`, and apply together or not at all.
import { groupBy } from '../groupBy.js';

/** The reason given for an edit that was sound, but whose group held one that was not. */
export const GROUP_REFUSED = 'group_refused';

/** Edits as a list of groups, each at the place of its first edit. One with no `group` is alone. */
export const inGroups = (edits) => [...groupBy(edits, (edit) => edit.group ?? edit).values()];
