import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar} from '../../components/ui';
import {NEW_ASSET_FIELDS} from '../../domain/assetValues';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {createAsset, updateNode} from '../../operations/editNodes';
import {RoleScreen} from '../shared/RoleScreen';
import {SiteScreen} from '../shared/SiteScreen';
import {AssetForm} from './components/AssetForm';
import {AssetContextScreen} from './components/ContextScreens';

export function AssetFormScreen({
  route,
  navigation,
}: RootScreenProps<'AssetForm'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {assetId, parentId = null} = route.params;
  return (
    <RoleScreen permission="editTree">
      {assetId ? (
        <AssetContextScreen id={assetId}>
          {({asset}) => (
            <AssetForm
              title={t('assets.editAsset')}
              subtitle={asset.name}
              siteId={asset.siteId}
              asset={asset}
              onSubmit={({changes}) => updateNode(session, assetId, changes)}
            />
          )}
        </AssetContextScreen>
      ) : (
        <SiteScreen header={<AppBar title="" onBack={navigation.goBack} />}>
          {site => (
            <AssetForm
              hasTemplates
              title={t('assets.newAsset')}
              subtitle={site.name}
              siteId={site.id}
              asset={{...NEW_ASSET_FIELDS, parentId}}
              onSubmit={({fields, templatePoints}) =>
                createAsset(session, site, fields, templatePoints)
              }
              onSaved={({id}) =>
                navigation.replace('AssetDetail', {assetId: id})
              }
            />
          )}
        </SiteScreen>
      )}
    </RoleScreen>
  );
}
