import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';
import type {RunProgress} from '../../../domain/routeRuns';

export function DeletedPointsBanner({
  progress,
}: {
  progress: RunProgress;
}): ReactElement | null {
  const {t} = useTranslation();
  const count = progress.counts.total - progress.points.length;
  return count === 0 ? null : (
    <Banner
      tone="neutral"
      title={t('routes.run.deletedPoints', {count})}
      message={t('routes.run.deletedPointsHint')}
    />
  );
}
