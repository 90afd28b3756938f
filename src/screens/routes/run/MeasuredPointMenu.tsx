import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuSheet} from '../../../components/ui';
import type {RunPoint} from '../../../domain/routeRuns';
import {joinParts} from '../../../i18n/format';

interface Props {
  runPoint: RunPoint;
  onMeasure: () => void;
  onClose: () => void;
}

export function MeasuredPointMenu({
  runPoint: {point, asset, reading},
  onMeasure,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuSheet
      title={joinParts([asset.name, point.name])}
      onClose={onClose}
      items={[
        reading && {
          label: t('routes.run.viewReading'),
          icon: ChartLine,
          onPress: () =>
            navigation.navigate('ReadingDetail', {readingId: reading.id}),
        },
        {
          label: t('routes.run.raiseAction'),
          icon: ClipboardPlus,
          onPress: () =>
            navigation.navigate('ActionForm', {
              assetId: asset.id,
              pointId: point.id,
              readingId: reading?.id,
            }),
        },
        {
          label: t('routes.run.measureAgain'),
          icon: RotateCcw,
          onPress: onMeasure,
        },
      ]}
    />
  );
}
