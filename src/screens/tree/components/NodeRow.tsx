import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getAssetIcon, Icon, ListRow, StatusBadge} from '../../../components/ui';
import type {TreeNode} from '../../../domain/tree';
import {joinParts, useFormat} from '../../../i18n/format';
import {SPACING} from '../../../theme';

interface Props {
  treeNode: TreeNode;
  isExpanded: boolean;
  hidesStatus: boolean;
  onPress: () => void;
}

export function NodeRow({
  treeNode: {node, status, assetCount, pointCount},
  isExpanded,
  hidesStatus,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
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
      aria-expanded={isExpanded}
      leading={
        <View style={styles.chevron}>
          <Icon
            icon={isExpanded ? ChevronDown : ChevronRight}
            color="textSecondary"
          />
        </View>
      }
      icon={node.kind === 'asset' ? getAssetIcon(node) : undefined}
      title={node.name}
      subtitle={joinParts(subtitleParts)}
      trailing={!hidesStatus && <StatusBadge status={status} />}
      trailingLabel={t(`common.status.${status}`)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({chevron: {marginHorizontal: -SPACING.xs}});
