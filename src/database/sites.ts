import {eq, isNotNull, isNull} from 'drizzle-orm';
import type {Member, Site} from '../domain/records';
import {compareNames} from '../domain/tree';
import type {Connection} from './database';
import {accountState, members, siteCursors, sites} from './schema';

export interface SiteEntry {
  site: Site;
  /** False until the site's tree has been downloaded. */
  isLoaded: boolean;
}

/** Returns null until the user's sites have been downloaded once. */
export async function listSites(
  connection: Connection,
): Promise<SiteEntry[] | null> {
  const [account] = await connection.select().from(accountState);
  if (!account) {
    return null;
  }
  const rows = await connection
    .select({
      site: sites,
      hasCursor: isNotNull(siteCursors.siteId).mapWith(Boolean),
    })
    .from(sites)
    .leftJoin(siteCursors, eq(siteCursors.siteId, sites.id))
    .where(isNull(sites.deletedAt));
  return rows
    .map(({site, hasCursor}) => ({
      site,
      isLoaded: hasCursor || site.version === 0,
    }))
    .sort((first, second) => compareNames(first.site.name, second.site.name));
}

export async function listMembers(connection: Connection): Promise<Member[]> {
  return connection.select().from(members).orderBy(members.displayName);
}
