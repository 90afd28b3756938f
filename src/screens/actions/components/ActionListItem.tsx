import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  DetailGrid,
  Divider,
  Row,
  Surface,
  Touchable,
} from '../../../components/ui';
import type {ActionSummary} from '../../../database/actions';
import {getOverallSyncState} from '../../../domain/actions';
import {joinParts, useFormat} from '../../../i18n/format';
import {SyncStateLabel} from '../../sync/components/SyncStateLabel';
import {useScheduleDetail} from '../useScheduleDetail';
import {PriorityBadge} from './ActionBadges';

/** A surface that opens the action. The queries of `database/actions` return `action`. */
export function ActionListItem({
  action,
}: {
  action: ActionSummary;
}): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const navigation = useNavigation();
  const schedule = useScheduleDetail(action);
  const syncState = getOverallSyncState(action);
  const label = [
    action.title,
    action.assetName,
    t(`actions.priority.${action.priority}`),
    `${schedule.label} ${schedule.value}`,
    syncState !== 'synced' && t(`common.syncState.${syncState}`),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={label}
      onPress={() =>
        navigation.navigate('ActionDetail', {actionId: action.id})
      }>
      <Surface>
        <Row style={styles.header}>
          <Column gap="none" grow>
            <AppText variant="rowTitle" numberOfLines={3}>
              {action.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {joinParts([action.assetName, action.assetTagCode])}
            </AppText>
          </Column>
          <PriorityBadge priority={action.priority} />
        </Row>
        {syncState !== 'synced' && (
          <Row>
            <SyncStateLabel syncState={syncState} />
          </Row>
        )}
        <Divider />
        <DetailGrid
          details={[
            {
              label: t('actions.raised'),
              value: formatRelativeDay(action.createdAt),
            },
            schedule,
            {
              label: t('actions.evidence.title'),
              value: t('actions.evidence.itemCount', {
                count: action.evidenceCount,
              }),
            },
          ]}
        />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({header: {alignItems: 'flex-start'}});
