import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  AppText,
  Banner,
  Column,
  IconButton,
  Row,
  ScreenLayout,
  TextButton,
} from '../../components/ui';
import type {ActionDetails} from '../../database/actionDetails';
import {getOverallSyncState, listNextStatuses} from '../../domain/actions';
import {useUser} from '../../hooks/useSession';
import {useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {SyncStateLabel} from '../sync/components/SyncStateLabel';
import {ActionStatusBadge, PriorityBadge} from './components/ActionBadges';
import {ActionAssetRow, ActionFacts} from './components/ActionFacts';
import {ActionRecordScreen} from './components/ActionRecordScreen';
import {DroppedEditBanners} from './components/DroppedEditBanners';
import {EvidenceGallery} from './components/EvidenceGallery';
import {RepairSummary} from './components/RepairSummary';
import {StatusButtons} from './components/StatusButtons';

interface Props {
  details: ActionDetails;
  isAddingEvidence: boolean;
}

function ActionDetail({details, isAddingEvidence}: Props) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const navigation = useNavigation();
  const {role} = useUser();
  const refresh = useSyncRefresh();
  const {action, asset, entries, repairResult} = details;
  const syncState = getOverallSyncState(action);
  const nextStatuses = listNextStatuses(role, action);
  return (
    <ScreenLayout
      refresh={refresh}
      header={
        <AppBar
          title={t('actions.detail.title')}
          subtitle={`${t('actions.raised')} · ${formatDateTime(action.createdAt)}`}
          onBack={navigation.goBack}>
          <IconButton
            icon={Pencil}
            label={t('actions.edit')}
            onPress={() =>
              navigation.navigate('ActionForm', {actionId: action.id})
            }
          />
        </AppBar>
      }
      footer={
        nextStatuses.length > 0 && (
          <StatusButtons action={action} nextStatuses={nextStatuses} />
        )
      }>
      <DroppedEditBanners siteId={action.siteId} actionId={action.id} />
      {syncState === 'failed' && (
        <Banner
          tone="warning"
          title={t('actions.detail.syncFailed')}
          message={t('actions.detail.syncFailedHint')}>
          <TextButton
            label={t('actions.detail.openSync')}
            onPress={() => navigation.navigate('Sync')}
          />
        </Banner>
      )}
      <Column gap="sm">
        <AppText variant="heading" role="heading" selectable>
          {action.title}
        </AppText>
        <Row gap="sm" wrap>
          <PriorityBadge priority={action.priority} />
          <ActionStatusBadge status={action.status} />
          {syncState !== 'failed' && <SyncStateLabel syncState={syncState} />}
        </Row>
        {action.description !== '' && (
          <AppText selectable>{action.description}</AppText>
        )}
      </Column>
      <RepairSummary action={action} repairResult={repairResult} />
      <ActionAssetRow action={action} asset={asset} />
      <EvidenceGallery
        action={action}
        entries={entries}
        isInitiallyAdding={isAddingEvidence}
      />
      <ActionFacts action={action} />
    </ScreenLayout>
  );
}

export function ActionDetailScreen({
  route,
}: RootScreenProps<'ActionDetail'>): ReactElement {
  const {actionId, isAddingEvidence = false} = route.params;
  return (
    <ActionRecordScreen actionId={actionId}>
      {details => (
        <ActionDetail details={details} isAddingEvidence={isAddingEvidence} />
      )}
    </ActionRecordScreen>
  );
}
