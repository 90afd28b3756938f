import type {ReactElement} from 'react';
import {ScreenLayout} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSiteSelection} from '../../hooks/useSite';
import {AttentionSection} from '../attention/components/AttentionSection';
import {DueRoutes, RouteHero} from '../routes/components/HomeRoutes';
import {AsyncContent} from '../shared/AsyncContent';
import {NoAssetsPlaceholder} from '../shared/NoAssetsPlaceholder';
import {SitePlaceholder} from '../shared/SiteScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {SyncBanner} from '../sync/components/SyncBanner';
import {CountTiles} from './components/CountTiles';
import {HomeHeader} from './components/HomeHeader';

function SiteOverview({siteId}: {siteId: string}) {
  const result = useLiveQuery(getSiteTree, siteId);
  return (
    <AsyncContent result={result}>
      {tree =>
        tree.assets.length === 0 ? (
          <NoAssetsPlaceholder />
        ) : (
          <>
            <SyncBanner />
            <RouteHero siteId={siteId} />
            <CountTiles siteId={siteId} tree={tree} />
            <AttentionSection tree={tree} />
            <DueRoutes siteId={siteId} />
          </>
        )
      }
    </AsyncContent>
  );
}

/** One layout serves every state, so that an open menu outlasts the first load. */
export function HomeScreen(): ReactElement {
  const {site, isLoading} = useSiteSelection();
  const refresh = useSyncRefresh();
  return (
    <ScreenLayout header={<HomeHeader />} refresh={refresh}>
      {site && !isLoading ? (
        <SiteOverview siteId={site.id} />
      ) : (
        <SitePlaceholder isLoading={isLoading} />
      )}
    </ScreenLayout>
  );
}
