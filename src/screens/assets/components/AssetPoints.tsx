import {useNavigation} from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import type {AssetContext} from '../../../database/tree';
import {usePermission} from '../../../hooks/useSession';
import {TreePointRow} from '../../tree/components/TreePointRow';
import {useTreeMenus} from '../../tree/useTreeMenus';

export function AssetPoints({asset, treePoints}: AssetContext): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission('editTree');
  const {listPointItems, dialog} = useTreeMenus();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: t(isEditing ? 'common.done' : 'common.edit'),
    onPress: () => setIsEditing(!isEditing),
  };
  return (
    <>
      <SectionHeader
        title={t('assets.points')}
        action={canEdit && treePoints.length > 0 ? editAction : undefined}
      />
      <ListGroup>
        {treePoints.length === 0 && (
          <ListRow
            icon={CircleDashed}
            iconTone="neutral"
            title={t('assets.noPoints')}
            subtitle={t(
              canEdit ? 'assets.noPointsHint' : 'assets.askForPoints',
            )}
          />
        )}
        {treePoints.map(treePoint => (
          <TreePointRow
            key={treePoint.point.id}
            treePoint={treePoint}
            menuItems={
              canEdit && isEditing ? listPointItems(treePoint.point) : undefined
            }
          />
        ))}
        {canEdit && (
          <ListRow
            icon={Plus}
            title={t('assets.addPoint')}
            titleColor="brand"
            onPress={() =>
              navigation.navigate('PointForm', {assetId: asset.id})
            }
          />
        )}
      </ListGroup>
      {dialog}
    </>
  );
}
