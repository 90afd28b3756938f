import {listSites} from '../database/sites';
import type {Site} from '../domain/records';
import {useAppSelector} from '../redux/store';
import {useLiveQuery} from './useLiveQuery';

export interface SiteSelection {
  /** The selected site, or the first one. Null while loading and for a user without sites. */
  site: Site | null;
  sites: Site[];
  /** True until the sites and the selected site's tree have been downloaded once. */
  isLoading: boolean;
}

export function useSiteSelection(): SiteSelection {
  const selectedSiteId = useAppSelector(state => state.session.selectedSiteId);
  const {data: entries, error} = useLiveQuery(listSites);
  if (error) {
    throw error;
  }
  const entry =
    entries?.find(({site}) => site.id === selectedSiteId) ?? entries?.[0];
  return {
    site: entry?.site ?? null,
    sites: entries?.map(({site}) => site) ?? [],
    isLoading: !entries || entry?.isLoaded === false,
  };
}
