import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/ui';
import {usePointSnapshot} from '../../hooks/usePointSnapshot';
import type {RootScreenProps} from '../../navigation/types';
import {RecordScreen} from '../shared/RecordScreen';
import {PointCapture} from './PointCapture';

export function CaptureScreen({
  route,
  navigation,
}: RootScreenProps<'Capture'>): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const result = usePointSnapshot(route.params.pointId);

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
