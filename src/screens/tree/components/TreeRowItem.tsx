import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Row, TextButton} from '../../../components/ui';
import {usePermission} from '../../../hooks/useSession';
import {SIZES, SPACING} from '../../../theme';
import type {TreeRow} from '../treeRows';
import type {TreeMenus} from '../useTreeMenus';
import {MenuRow} from './MenuRow';
import {NodeRow} from './NodeRow';
import {TreePointRow} from './TreePointRow';

const MAX_INDENT_DEPTH = 3;
const CHEVRON_WIDTH = SIZES.icon;

interface Props {
  row: TreeRow;
  /** The current date. A new one renders the row again, for its "Today" or "7 days ago". */
  currentDate: string;
  /** Set while the user edits the tree. */
  menus: TreeMenus | undefined;
  onExpand: (nodeId: string, isExpanded: boolean) => void;
}

function AssetLinks({assetId}: {assetId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" wrap style={styles.links}>
      <TextButton
        icon={Info}
        label={t('tree.assetDetails')}
        onPress={() => navigation.navigate('AssetDetail', {assetId})}
      />
      {usePermission('editTree') && (
        <TextButton
          icon={Plus}
          label={t('assets.addPoint')}
          onPress={() => navigation.navigate('PointForm', {assetId})}
        />
      )}
    </Row>
  );
}

function EmptyAreaRow({areaId}: {areaId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" wrap style={styles.links}>
      {usePermission('editTree') ? (
        <TextButton
          icon={Plus}
          label={t('tree.addAssetHere')}
          onPress={() => navigation.navigate('AssetForm', {parentId: areaId})}
        />
      ) : (
        <AppText variant="secondary">{t('tree.emptyArea')}</AppText>
      )}
    </Row>
  );
}

function RowContent({row, menus, onExpand}: Props) {
  switch (row.kind) {
    case 'assetLinks':
      return <AssetLinks assetId={row.asset.id} />;
    case 'emptyArea':
      return <EmptyAreaRow areaId={row.area.id} />;
    case 'point':
      return (
        <TreePointRow
          treePoint={row.treePoint}
          menuItems={menus?.listPointItems(row.treePoint.point)}
        />
      );
    case 'node': {
      const {treeNode, isExpanded} = row;
      const {node} = treeNode;
      const menuItems =
        node.kind === 'area'
          ? menus?.listAreaItems(treeNode)
          : menus?.listAssetItems(node);
      return (
        <MenuRow name={node.name} items={menuItems}>
          <NodeRow
            treeNode={treeNode}
            isExpanded={isExpanded}
            hidesStatus={menus !== undefined}
            onPress={() => onExpand(node.id, !isExpanded)}
          />
        </MenuRow>
      );
    }
  }
}

function IndentedRow(props: Props) {
  const {kind, depth} = props.row;
  const indent =
    Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md +
    (kind === 'node' ? 0 : CHEVRON_WIDTH);
  return (
    <View style={{paddingLeft: indent}}>
      <RowContent {...props} />
    </View>
  );
}

/** Leaves out a node's descendants and a point's asset, which have their own rows. */
function getDisplayedData(row: TreeRow) {
  switch (row.kind) {
    case 'node':
      return {
        ...row,
        treeNode: {...row.treeNode, children: null, points: null},
      };
    case 'point':
      return {...row, treePoint: {...row.treePoint, asset: null}};
    default:
      return row;
  }
}

/** A live update rebuilds every `row`, so rows are compared by value. */
export const TreeRowItem = memo(
  IndentedRow,
  (previous, next) =>
    previous.menus === next.menus &&
    previous.onExpand === next.onExpand &&
    previous.currentDate === next.currentDate &&
    isEqual(getDisplayedData(previous.row), getDisplayedData(next.row)),
);

const styles = StyleSheet.create({
  links: {minHeight: SIZES.touchTarget, columnGap: SPACING.xl},
});
