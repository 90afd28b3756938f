import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DetailGrid,
  getAssetIcon,
  ListGroup,
  ListRow,
  StatusBadge,
  Surface,
} from '../../../components/ui';
import type {ActionSummary} from '../../../database/actions';
import type {TreeNode} from '../../../domain/tree';
import {joinParts} from '../../../i18n/format';
import {useMembers} from '../useMembers';
import {useScheduleDetail} from '../useScheduleDetail';

interface AssetRowProps {
  action: ActionSummary;
  asset: TreeNode | null;
}

export function ActionAssetRow({action, asset}: AssetRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (asset === null) {
    return (
      <ListGroup>
        <ListRow
          icon={SearchX}
          iconTone="neutral"
          title={action.assetName ?? t('actions.field.assetId')}
          subtitle={t('actions.detail.assetDeleted')}
        />
      </ListGroup>
    );
  }
  const {node, status} = asset;
  return (
    <ListGroup>
      <ListRow
        icon={getAssetIcon(node)}
        title={node.name}
        subtitle={joinParts([
          node.tagCode,
          node.criticality !== null &&
            t('actions.detail.criticality', {value: node.criticality}),
        ])}
        trailing={<StatusBadge status={status} />}
        trailingLabel={t(`common.status.${status}`)}
        onPress={() => navigation.navigate('AssetDetail', {assetId: node.id})}
      />
    </ListGroup>
  );
}

export function ActionFacts({action}: {action: ActionSummary}): ReactElement {
  const {t} = useTranslation();
  const {getMemberName} = useMembers();
  const schedule = useScheduleDetail(action);
  const authorName = getMemberName(action.createdBy);
  return (
    <Surface>
      <DetailGrid
        details={[
          schedule,
          {
            label: t('actions.field.assigneeId'),
            value: getMemberName(action.assigneeId) ?? t('actions.unassigned'),
          },
          authorName !== undefined && {
            label: t('actions.detail.raisedBy'),
            value: authorName,
          },
        ]}
      />
    </Surface>
  );
}
