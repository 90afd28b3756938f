import {and, eq, isNull, ne} from 'drizzle-orm';
import type {Action} from '../domain/records';
import type {Connection} from './database';
import {actions} from './schema';

/** Returns the site's actions that are open or in progress. */
export async function listOpenActions(
  connection: Connection,
  siteId: string,
): Promise<Action[]> {
  return connection
    .select()
    .from(actions)
    .where(
      and(
        eq(actions.siteId, siteId),
        ne(actions.status, 'closed'),
        isNull(actions.deletedAt),
      ),
    );
}
