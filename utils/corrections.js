// The ways to make changed values stand once the first ones have arrived: see repeats.js.
// `apply(case, send)` gives the result, and `help` is the text that tells the user what it will do.
const pathOfFirst = ({ request, first }) => `${request.path}/${first.id}`;

const changesOf = ({ request, names }) =>
  Object.fromEntries(names.map((name) => [name, request.body[name] ?? null]));

/** Sends the changed fields by PATCH, to the first result or to its `subpath`. */
export const byEditing = (subpath = '') => ({
  help: 'repeats.help.edit',
  apply: (found, send) =>
    send({ method: 'patch', path: pathOfFirst(found) + subpath, body: changesOf(found) }),
});

/** For what a newer one replaces, such as a quote. */
export const bySendingAnew = { help: 'repeats.help.anew', apply: ({ request }) => request.anew() };

export const byDeleting = {
  help: 'repeats.help.replace',
  async apply(found, send) {
    await send({ method: 'delete', path: pathOfFirst(found) });
    return found.request.anew();
  },
};

/** The server does both or neither, so a refused replacement leaves the first job standing. */
const byReplacing = (reason) => ({
  help: 'repeats.help.replace',
  apply: ({ request, first }) => request.anew({ replaces: first.id, reason }),
});

const byRedoingStep = {
  help: 'repeats.help.redo',
  async apply({ request }, send) {
    const { status } = request.body;
    await send({ method: 'post', path: `${request.path}/undo`, body: { status } });
    return send(request);
  },
};

/**
 * What any job allows. A step that can be taken back is made again, and a new job gives way to
 * another while it can be cancelled, or once it is over.
 */
export function correctionOfJob({ request, first }, reason) {
  if (request.body.status && first.undo) return byRedoingStep;
  if (first.id !== request.body.id || !first.moves) return undefined;
  if (first.endedAt) return bySendingAnew;
  return first.moves.includes('cancelled') ? byReplacing(reason) : undefined;
}
