import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  EmptyPlaceholder,
  FloatingActionButton,
  ScreenLayout,
  SectionHeader,
} from '../../components/ui';
import {usePermission} from '../../hooks/useSession';
import {AsyncContent} from '../shared/AsyncContent';
import {SiteScreen} from '../shared/SiteScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {ActiveRunCard} from './components/ActiveRunCard';
import {GroupedList} from './components/GroupedList';
import {RouteRow} from './components/RouteRow';
import {isRouteDue, useSiteRoutes} from './useSiteRoutes';

function SiteRouteList({siteId}: {siteId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useSiteRoutes(siteId);
  const refresh = useSyncRefresh();
  const canEdit = usePermission('editRoutes');
  const {routes = [], activeRuns = []} = result.data ?? {};
  const header = <AppBar title={t('common.tabs.routes')} />;
  const createAction = {
    label: t('routes.form.create'),
    onPress: () => navigation.navigate('RouteForm', {siteId}),
  };

  if (routes.length === 0 && activeRuns.length === 0) {
    return (
      <ScreenLayout header={header} refresh={refresh}>
        <AsyncContent result={result}>
          {() => (
            <EmptyPlaceholder
              icon={RouteIcon}
              title={t('routes.list.empty')}
              message={t(
                canEdit
                  ? 'routes.list.emptyHintAdmin'
                  : 'routes.list.emptyHint',
              )}
              action={canEdit ? {...createAction, icon: Plus} : undefined}
            />
          )}
        </AsyncContent>
      </ScreenLayout>
    );
  }

  const [dueRoutes, upcomingRoutes] = partition(routes, isRouteDue);
  return (
    <ScreenLayout
      isScrollable={false}
      header={header}
      floatingButton={canEdit && <FloatingActionButton {...createAction} />}>
      <GroupedList
        hasFloatingButton={canEdit}
        refresh={refresh}
        header={
          activeRuns.length > 0 &&
          activeRuns.map(details => (
            <ActiveRunCard
              key={details.run.id}
              details={details}
              routes={routes}
            />
          ))
        }
        groups={[
          {
            header: <SectionHeader title={t('routes.list.due')} />,
            items: dueRoutes,
          },
          {
            header: <SectionHeader title={t('routes.list.upcoming')} />,
            items: upcomingRoutes,
          },
        ]}
        getKey={entry => entry.route.id}
        renderItem={entry => <RouteRow entry={entry} />}
      />
    </ScreenLayout>
  );
}

export function RouteListScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SiteScreen header={<AppBar title={t('common.tabs.routes')} />}>
      {site => <SiteRouteList siteId={site.id} />}
    </SiteScreen>
  );
}
