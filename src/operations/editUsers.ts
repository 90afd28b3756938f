/** Accounts are not synced records: these writes go straight to the server. */
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type {ManagedUser} from '../domain/accounts';
import type {Schemas} from '../domain/records';
import type {Session} from '../sync/session';

export async function inviteUser(
  session: Session,
  invitation: Schemas['Invitation'],
): Promise<ManagedUser> {
  const user = await session.api.inviteUser({
    ...invitation,
    email: invitation.email.trim(),
  });
  // The sync refreshes the colleagues that actions can be assigned to.
  void session.syncLoop.requestSync();
  return user;
}

/** Sends only the `values` that differ from `user`. */
export async function updateUser(
  session: Session,
  user: ManagedUser,
  values: Schemas['UserUpdate'],
): Promise<void> {
  const changes = pickBy(
    values,
    (value, name) => !isEqual(value, user[name as keyof ManagedUser]),
  );
  await session.api.updateUser(user.id, changes);
  void session.syncLoop.requestSync();
}
