import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row} from '../../../components/ui';
import {joinParts} from '../../../i18n/format';
import {SIZES} from '../../../theme';
import {CONDITION_STYLES, useSyncSummary} from '../useSyncSummary';

export function SyncBadge(): ReactElement {
  const {t} = useTranslation();
  const {condition, title, waitingCount, lastSyncText} = useSyncSummary();
  const hasFailed = condition === 'failed';
  const color = hasFailed ? 'warning' : 'textSecondary';
  const waitingText =
    !hasFailed && waitingCount > 0 && t('sync.waiting', {count: waitingCount});
  return (
    <Row gap="xs">
      <Icon
        icon={CONDITION_STYLES[condition].icon}
        color={color}
        size={SIZES.smallIcon}
      />
      <AppText variant="secondary" color={color} style={styles.text}>
        {condition === 'synced'
          ? lastSyncText
          : joinParts([title, waitingText])}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({text: {flexShrink: 1}});
