import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Row, Surface} from '../../../components/ui';
import {getRelativeChange, type AttentionItem} from '../../../domain/attention';
import {useFormat} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {AttentionRow} from './AttentionRow';

interface Props {
  item: AttentionItem;
  openActionCount: number;
}

function ChangeBadge({item: {trend, worstPoint}}: Pick<Props, 'item'>) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const percent = Math.round(100 * (getRelativeChange(trend) ?? 0));
  // A percentage means nothing on a scale without a true zero.
  if (
    percent === 0 ||
    ['temperature', 'visual'].includes(worstPoint.point.technique)
  ) {
    return null;
  }
  return (
    <Badge
      icon={percent > 0 ? TrendingUp : TrendingDown}
      label={t(percent > 0 ? 'attention.changeUp' : 'attention.changeDown', {
        percent: Math.abs(percent),
        date: formatDate(trend[0].takenAt),
      })}
    />
  );
}

/** An item of the full list, with the reasons for its rank and whether someone is on it. */
export function AttentionCard({item, openActionCount}: Props): ReactElement {
  const {t} = useTranslation();
  const {criticality} = item.asset;
  return (
    <Surface style={styles.card}>
      <AttentionRow item={item} />
      <Row gap="xs" wrap>
        {criticality !== null && (
          <Badge label={t('attention.criticality', {value: criticality})} />
        )}
        <ChangeBadge item={item} />
        {openActionCount > 0 && (
          <Badge
            tone="brand"
            icon={ClipboardCheck}
            label={t('attention.openActions', {count: openActionCount})}
          />
        )}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: SPACING.xs, marginBottom: SPACING.md},
});
