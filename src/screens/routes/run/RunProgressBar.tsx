import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../../components/ui';
import type {RunCounts} from '../../../domain/routeRuns';

export function RunProgressBar({counts}: {counts: RunCounts}): ReactElement {
  const {t} = useTranslation();
  const total = Math.max(counts.total, 1);
  return (
    <ProgressBar
      label={t('routes.run.progress')}
      progress={counts.done / total}
      secondaryProgress={counts.skipped / total}
    />
  );
}
