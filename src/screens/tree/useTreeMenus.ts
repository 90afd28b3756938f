import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Fan from 'lucide-react-native/icons/fan';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/ui';
import type {Node, Point} from '../../domain/records';
import type {TreeNode} from '../../domain/tree';
import {useSession} from '../../hooks/useSession';
import {createArea, deleteNode, updateNode} from '../../operations/editNodes';
import {deletePoint, updatePoint} from '../../operations/editPoints';
import type {DeleteRequest} from './components/DeleteDialog';
import {useTreeDialogs} from './useTreeDialogs';

/** The menu items with which an admin edits the tree. */
export interface TreeMenus {
  /** `parent` is null to add directly under the site. */
  listAddItems: (siteId: string, parent: Node | null) => MenuItem[];
  listAreaItems: (treeNode: TreeNode) => MenuItem[];
  listAssetItems: (asset: Node, onDeleted?: () => void) => MenuItem[];
  listPointItems: (point: Point) => MenuItem[];
  /** The dialog that an item has opened. */
  dialog: ReactNode;
}

export function useTreeMenus(): TreeMenus {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {requestName, requestDeletion, dialog} = useTreeDialogs();

  function listCommonItems(
    entity: 'node' | 'point',
    {id, name}: Node | Point,
    deletion: Omit<DeleteRequest, 'name'>,
  ): MenuItem[] {
    const update = entity === 'node' ? updateNode : updatePoint;
    return [
      {
        label: t('tree.rename'),
        icon: TextCursorInput,
        onPress: () =>
          requestName({
            title: t('tree.renameTitle', {name}),
            confirmLabel: t('tree.rename'),
            initialName: name,
            onSubmit: newName => update(session, id, {name: newName}),
          }),
      },
      {
        label: t('tree.move'),
        icon: FolderInput,
        onPress: () => navigation.navigate('Move', {entity, id}),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => requestDeletion({name, ...deletion}),
      },
    ];
  }

  function listAddItems(siteId: string, parent: Node | null): MenuItem[] {
    return [
      {
        label: t('tree.addAsset'),
        icon: Fan,
        onPress: () => navigation.navigate('AssetForm', {parentId: parent?.id}),
      },
      {
        label: t('tree.addArea'),
        icon: FolderPlus,
        onPress: () =>
          requestName({
            title: t('tree.addAreaTitle'),
            message: parent
              ? t('tree.addAreaInside', {name: parent.name})
              : t('tree.addAreaHint'),
            confirmLabel: t('tree.addArea'),
            initialName: '',
            onSubmit: name =>
              createArea(session, {siteId, parentId: parent?.id ?? null, name}),
          }),
      },
    ];
  }

  return {
    dialog,
    listAddItems,
    listAreaItems: ({node, assetCount, pointCount}) => [
      ...listAddItems(node.siteId, node),
      ...listCommonItems('node', node, {
        message: t('tree.deleteArea', {
          assets: t('common.assetCount', {count: assetCount}),
          points: t('common.pointCount', {count: pointCount}),
        }),
        onDelete: () => deleteNode(session, node.id),
      }),
    ],
    listAssetItems: (asset, onDeleted) => [
      {
        label: t('assets.editAsset'),
        icon: Pencil,
        onPress: () => navigation.navigate('AssetForm', {assetId: asset.id}),
      },
      {
        label: t('assets.duplicateAsset'),
        icon: Copy,
        onPress: () =>
          navigation.navigate('DuplicateAsset', {assetId: asset.id}),
      },
      ...listCommonItems('node', asset, {
        message: t('tree.deleteAsset'),
        onDelete: () => deleteNode(session, asset.id).then(onDeleted),
      }),
    ],
    listPointItems: point => [
      {
        label: t('assets.editPoint'),
        icon: Pencil,
        onPress: () => navigation.navigate('PointForm', {pointId: point.id}),
      },
      ...listCommonItems('point', point, {
        message: t('tree.deletePoint'),
        onDelete: () => deletePoint(session, point.id),
      }),
    ],
  };
}
