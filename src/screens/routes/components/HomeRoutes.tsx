import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, SectionHeader} from '../../../components/ui';
import {useFormat} from '../../../i18n/format';
import {describeRoute, formatDueDate} from '../routeText';
import {isRouteDue, useSiteRoutes} from '../useSiteRoutes';
import {useStartRun} from '../useStartRun';
import {ActiveRunCard} from './ActiveRunCard';
import {HeroCard} from './HeroCard';
import {RouteRow} from './RouteRow';

const MAX_DUE_ROW_COUNT = 3;

interface Props {
  siteId: string;
}

/** The user's run in progress, or else the route that is due first. */
export function RouteHero({siteId}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const startRun = useStartRun();
  const {routes = [], activeRuns = []} = useSiteRoutes(siteId).data ?? {};
  if (activeRuns.length > 0) {
    return <ActiveRunCard details={activeRuns[0]} routes={routes} />;
  }
  const entry = routes.at(0);
  if (!entry || entry.daysUntilDue === null) {
    return null;
  }
  return (
    <HeroCard
      overline={t('routes.hero.nextRoute')}
      badge={formatDueDate(entry.daysUntilDue, t)}
      title={entry.route.name}
      subtitle={describeRoute(entry, t)}
      caption={
        entry.lastFinishedAt === null
          ? t('routes.neverWalked')
          : t('routes.hero.lastRun', {
              date: formatRelativeDay(entry.lastFinishedAt),
            })
      }
      buttonLabel={t('routes.hero.start')}
      onPress={() => startRun(entry.route.id)}
    />
  );
}

/** The routes that are due or overdue, apart from the one in `RouteHero`. */
export function DueRoutes({siteId}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {routes = [], activeRuns = []} = useSiteRoutes(siteId).data ?? {};
  const heroRouteId = (activeRuns.at(0) ?? routes.at(0))?.route.id;
  const dueRoutes = routes.filter(isRouteDue);
  const listedRoutes = dueRoutes
    .filter(({route}) => route.id !== heroRouteId)
    .slice(0, MAX_DUE_ROW_COUNT);
  if (listedRoutes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('routes.dueRoutes')}
        action={{
          label: t('routes.seeAll', {total: dueRoutes.length}),
          onPress: () => navigation.navigate('Tabs', {screen: 'Routes'}),
        }}
      />
      <ListGroup>
        {listedRoutes.map(entry => (
          <RouteRow key={entry.route.id} entry={entry} />
        ))}
      </ListGroup>
    </>
  );
}
