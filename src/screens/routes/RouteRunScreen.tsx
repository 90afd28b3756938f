import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findRunDetails} from '../../database/routeRuns';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {RecordScreen} from '../shared/RecordScreen';
import {ActiveRun} from './run/ActiveRun';
import {RunSummary} from './run/RunSummary';

/** The user's own unfinished run can be walked. Any other run shows its summary. */
export function RouteRunScreen({
  route,
}: RootScreenProps<'RouteRun'>): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  return (
    <RecordScreen
      result={useLiveQuery(findRunDetails, route.params.routeRunId)}
      missingTitle={t('routes.run.missing')}
      missingMessage={t('routes.run.missingHint')}>
      {details =>
        details.run.finishedAt === null && details.run.userId === userId ? (
          <ActiveRun details={details} />
        ) : (
          <RunSummary details={details} />
        )
      }
    </RecordScreen>
  );
}
