import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RunDetails} from '../../../database/routeRuns';
import {findNextPoint} from '../../../domain/routeRuns';
import {joinParts} from '../../../i18n/format';
import {formatDueDate} from '../routeText';
import type {ScheduledRoute} from '../useSiteRoutes';
import {HeroCard} from './HeroCard';

interface Props {
  details: RunDetails;
  /** The site's routes, for the due date. */
  routes: ScheduledRoute[];
}

export function ActiveRunCard({details, routes}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {run, route, points, counts} = details;
  const nextPoint = findNextPoint(points);
  const handledCount = counts.total - counts.pending;
  const daysUntilDue =
    routes.find(entry => entry.route.id === route.id)?.daysUntilDue ?? null;
  return (
    <HeroCard
      overline={t('routes.hero.inProgress')}
      badge={daysUntilDue === null ? null : formatDueDate(daysUntilDue, t)}
      title={route.name}
      subtitle={
        nextPoint
          ? t('routes.hero.nextPoint', {
              point: joinParts([nextPoint.asset.name, nextPoint.point.name]),
            })
          : t('routes.hero.readyToFinish')
      }
      caption={t('routes.hero.progress', {
        done: handledCount,
        count: counts.total,
      })}
      progress={handledCount / (counts.total || 1)}
      buttonLabel={t('routes.hero.resume')}
      onPress={() => navigation.navigate('RouteRun', {routeRunId: run.id})}
    />
  );
}
