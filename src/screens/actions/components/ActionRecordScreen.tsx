import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findActionDetails,
  type ActionDetails,
} from '../../../database/actionDetails';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {RecordScreen} from '../../shared/RecordScreen';

interface Props {
  actionId: string;
  children: (details: ActionDetails) => ReactElement;
}

/** The loading, failed and deleted-elsewhere states of a screen about one action. */
export function ActionRecordScreen({actionId, children}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <RecordScreen
      result={useLiveQuery(findActionDetails, actionId)}
      missingTitle={t('actions.detail.missing')}
      missingMessage={t('actions.detail.missingHint')}>
      {children}
    </RecordScreen>
  );
}
