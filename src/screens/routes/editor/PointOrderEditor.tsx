import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import {
  getPointIds,
  groupByAsset,
  swapItems,
  type AssetGroup,
} from '../../../domain/routes';
import type {TreePoint} from '../../../domain/tree';
import {GroupedList} from '../components/GroupedList';
import {EditorModal, type PointEditorProps} from './EditorModal';

interface MovableRowProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
  children: ReactNode;
}

function MovableRow({
  name,
  index,
  itemCount,
  onMove,
  children,
}: MovableRowProps) {
  const {t} = useTranslation();
  return (
    <Row gap="xs">
      <Column grow>{children}</Column>
      <IconButton
        variant="filled"
        icon={ArrowUp}
        label={t('routes.form.moveUp', {name})}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="filled"
        icon={ArrowDown}
        label={t('routes.form.moveDown', {name})}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

type OrderItem = {group: AssetGroup<TreePoint>; index: number} | TreePoint;

/** Moves a whole asset among the assets, or a point among the points. */
export function PointOrderEditor({
  points,
  onChange,
  onClose,
}: PointEditorProps): ReactElement {
  const {t} = useTranslation();
  const groups = groupByAsset(points);
  const [expandedAssetId, setExpandedAssetId] = useState(
    groups.length === 1 ? groups[0].asset.id : null,
  );

  function renderAsset(
    {asset, points: {length}}: AssetGroup<TreePoint>,
    index: number,
  ) {
    const isExpanded = asset.id === expandedAssetId;
    return (
      <MovableRow
        name={asset.name}
        index={index}
        itemCount={groups.length}
        onMove={targetIndex =>
          onChange(
            swapItems(groups, index, targetIndex).flatMap(group =>
              getPointIds(group.points),
            ),
          )
        }>
        <ListRow
          aria-expanded={isExpanded}
          leading={<Icon icon={isExpanded ? ChevronDown : ChevronRight} />}
          title={asset.name}
          subtitle={t('common.pointCount', {count: length})}
          onPress={() => setExpandedAssetId(isExpanded ? null : asset.id)}
        />
      </MovableRow>
    );
  }

  function renderPoint(treePoint: TreePoint) {
    const {name, technique} = treePoint.point;
    const index = points.indexOf(treePoint);
    return (
      <MovableRow
        name={name}
        index={index}
        itemCount={points.length}
        onMove={targetIndex =>
          onChange(getPointIds(swapItems(points, index, targetIndex)))
        }>
        <ListRow
          icon={TECHNIQUE_ICONS[technique]}
          iconTone="neutral"
          title={name}
          subtitle={t(`common.technique.${technique}`)}
        />
      </MovableRow>
    );
  }

  return (
    <EditorModal
      title={t('routes.form.order')}
      subtitle={t('routes.form.orderHint')}
      onClose={onClose}>
      <GroupedList<OrderItem>
        groups={groups.map((group, index) => ({
          items: [
            {group, index},
            ...(group.asset.id === expandedAssetId ? group.points : []),
          ],
        }))}
        getKey={item =>
          'group' in item
            ? `asset:${item.group.points[0].point.id}`
            : item.point.id
        }
        renderItem={item =>
          'group' in item
            ? renderAsset(item.group, item.index)
            : renderPoint(item)
        }
      />
    </EditorModal>
  );
}
