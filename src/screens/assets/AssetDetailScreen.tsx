import {useNavigation} from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, Button, OverflowMenu, ScreenLayout} from '../../components/ui';
import type {AssetContext} from '../../database/tree';
import {formatPath} from '../../domain/treeEditing';
import {usePermission} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {useTreeMenus} from '../tree/useTreeMenus';
import {AssetActions} from './components/AssetActions';
import {AssetFindings} from './components/AssetFindings';
import {AssetPoints} from './components/AssetPoints';
import {AssetSummary} from './components/AssetSummary';
import {AssetContextScreen} from './components/ContextScreens';

function AssetDetail(context: AssetContext) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refresh = useSyncRefresh();
  const canEdit = usePermission('editTree');
  const {listAssetItems, dialog} = useTreeMenus();
  const {asset, areas, site, treePoints} = context;
  const menuItems = [
    {
      label: t('assets.export'),
      icon: FileDown,
      onPress: () => navigation.navigate('Export', {assetId: asset.id}),
    },
    ...(canEdit ? listAssetItems(asset, navigation.goBack) : []),
  ];
  return (
    <ScreenLayout
      refresh={refresh}
      header={
        <AppBar
          title={asset.name}
          subtitle={formatPath([site, ...areas].map(({name}) => name))}
          onBack={navigation.goBack}>
          <OverflowMenu title={asset.name} items={menuItems} />
        </AppBar>
      }
      footer={
        <Button
          grow
          icon={ClipboardPlus}
          label={t('assets.raiseAction')}
          onPress={() => navigation.navigate('ActionForm', {assetId: asset.id})}
        />
      }>
      <AssetSummary {...context} />
      <AssetFindings treePoints={treePoints} />
      <AssetPoints {...context} />
      <AssetActions assetId={asset.id} />
      {dialog}
    </ScreenLayout>
  );
}

export function AssetDetailScreen({
  route,
}: RootScreenProps<'AssetDetail'>): ReactElement {
  return (
    <AssetContextScreen id={route.params.assetId}>
      {context => <AssetDetail {...context} />}
    </AssetContextScreen>
  );
}
