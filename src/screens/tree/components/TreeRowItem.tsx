import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAssetIcon, Icon, ListRow, StatusBadge} from '../../../components/ui';
import {joinParts, useFormat} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {PointRow} from '../../shared/PointRow';
import type {TreeRow} from '../treeRows';

const MAX_INDENT_DEPTH = 3;

interface Props {
  row: TreeRow;
  onToggle: (nodeId: string) => void;
}

export function TreeRowItem({row, onToggle}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const indent = Math.min(row.depth, MAX_INDENT_DEPTH) * SPACING.md;
  if (row.kind === 'point') {
    return (
      <PointRow
        treePoint={row.treePoint}
        leading={<View style={{width: indent}} />}
        onPress={() => navigation.navigate('PointDetail', {pointId: row.id})}
      />
    );
  }
  const {node, status, assetCount, pointCount} = row.treeNode;
  const subtitleParts =
    node.kind === 'area'
      ? [
          t('common.assetCount', {count: assetCount}),
          t('common.pointCount', {count: pointCount}),
        ]
      : [
          node.tagCode,
          node.rpm === null
            ? t('common.assetType.static')
            : t('common.rpm', {value: formatNumber(node.rpm)}),
        ];
  return (
    <ListRow
      aria-expanded={row.isExpanded}
      leading={
        <View
          style={{marginLeft: indent - SPACING.xs, marginRight: -SPACING.xs}}>
          <Icon
            icon={row.isExpanded ? ChevronDown : ChevronRight}
            color="textSecondary"
          />
        </View>
      }
      icon={node.kind === 'asset' ? getAssetIcon(node) : undefined}
      title={node.name}
      subtitle={joinParts(subtitleParts)}
      trailing={<StatusBadge status={status} />}
      trailingLabel={t(`common.status.${status}`)}
      onPress={() => onToggle(node.id)}
    />
  );
}
