import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listPointCopies} from '../../domain/pointValues';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {createAsset} from '../../operations/editNodes';
import {RoleScreen} from '../shared/RoleScreen';
import {AssetForm} from './components/AssetForm';
import {AssetContextScreen} from './components/ContextScreens';

export function DuplicateAssetScreen({
  route,
  navigation,
}: RootScreenProps<'DuplicateAsset'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  return (
    <RoleScreen permission="editTree">
      <AssetContextScreen id={route.params.assetId}>
        {({asset, site, treePoints}) => {
          const points = listPointCopies(treePoints.map(({point}) => point));
          const name = t('assets.copyName', {name: asset.name});
          return (
            <AssetForm
              title={t('assets.duplicateAsset')}
              subtitle={t('assets.copiesPoints', {count: points.length})}
              siteId={site.id}
              asset={{...asset, id: undefined, name, tagCode: null}}
              onSubmit={({fields}) =>
                createAsset(session, site, fields, points)
              }
              onSaved={({id}) =>
                navigation.replace('AssetDetail', {assetId: id})
              }
            />
          );
        }}
      </AssetContextScreen>
    </RoleScreen>
  );
}
