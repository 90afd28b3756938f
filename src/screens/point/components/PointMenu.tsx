import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAssetIcon, OverflowMenu} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import type {Reading} from '../../../domain/records';
import {usePermission} from '../../../hooks/useSession';
import {useFormat} from '../../../i18n/format';
import {useFullReadingMenu} from '../useFullReadingMenu';

interface Props {
  pointContext: PointContext;
  latestReading: Reading | undefined;
}

export function PointMenu({
  pointContext: {point, asset},
  latestReading,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const canSetLimits = usePermission('setLimits');
  const canEditTree = usePermission('editTree');
  const readingMenu = useFullReadingMenu(point, latestReading);
  const params = {pointId: point.id};
  return (
    <>
      <OverflowMenu
        title={point.name}
        items={[
          {
            label: t('point.openAsset'),
            description: asset.name,
            icon: getAssetIcon(asset),
            onPress: () =>
              navigation.navigate('AssetDetail', {assetId: asset.id}),
          },
          canSetLimits && {
            label: t('point.setLimits'),
            icon: BellRing,
            onPress: () => navigation.navigate('PointLimits', params),
          },
          canEditTree && {
            label: t('point.editPoint'),
            icon: Pencil,
            onPress: () => navigation.navigate('PointForm', params),
          },
          latestReading && {
            label: t('point.exportReadings'),
            icon: FileSpreadsheet,
            onPress: () => navigation.navigate('Export', params),
          },
          ...readingMenu.items.map(item => ({
            ...item,
            description:
              latestReading &&
              t('point.latestReading', {
                date: formatDateTime(latestReading.takenAt),
              }),
          })),
        ]}
      />
      {readingMenu.sheet}
    </>
  );
}
