import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/ui';
import {findPointContext} from '../../database/tree';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import type {Session} from '../../sync/session';
import {RecordScreen} from '../shared/RecordScreen';
import {PointCapture} from './PointCapture';

function loadPointContext({database}: Session, pointId: string) {
  return database.read(connection => findPointContext(connection, pointId));
}

export function CaptureScreen({
  route,
  navigation,
}: RootScreenProps<'Capture'>): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  // The point is read once, so that its deletion on another phone cannot discard a capture.
  const result = useSessionLoad(loadPointContext, route.params.pointId);

  function handleSaved() {
    showSnackbar(t('capture.saved'));
    navigation.goBack();
  }

  return (
    <RecordScreen
      result={result}
      missingTitle={t('point.missing')}
      missingMessage={t('point.missingHint')}>
      {pointContext => (
        <PointCapture pointContext={pointContext} onSaved={handleSaved} />
      )}
    </RecordScreen>
  );
}
