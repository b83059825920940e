import { readEmail, readPhone } from '../../../domain/contact.js';
import { Refusal } from '../../../domain/refusal.js';
import { addRole, createUser, loadUser } from '../sessions/users.js';

/**
 * Makes the holder of a phone number or e-mail an admin, with a new account if they have none.
 * For the operator's command alone: no route may call it. Gives `{ user, isNew }`.
 */
export async function addAdmin(app, contact) {
  const [column, read] = contact.includes('@') ? ['email', readEmail] : ['phone', readPhone];
  const { value, problem } = read(contact);
  if (problem) throw new Refusal(400, problem);
  return app.transaction(async (tx) => {
    const holder = tx.selectFrom('users').select('id').where(column, '=', value);
    const existing = await holder.executeTakeFirst();
    const { id } = existing ?? (await createUser(tx, { [column]: value }, app.clock.now()));
    await addRole(tx, id, 'admin');
    const user = await loadUser(tx, id);
    app.events.publish(tx, [id], 'user.updated', { id });
    return { user, isNew: !existing };
  });
}
