import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Badge, Divider, Row, Surface} from '../../../components/ui';
import {getRelativeChange, type AttentionItem} from '../../../domain/attention';
import type {Technique} from '../../../domain/records';
import {joinParts} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {AttentionRow} from './AttentionRow';

// A percentage means nothing on a scale without a true zero.
const INTERVAL_SCALE_TECHNIQUES: Technique[] = ['temperature', 'visual'];

interface Props {
  item: AttentionItem;
  openActionCount: number;
}

function useChangeDescription({trend, worstPoint}: AttentionItem) {
  const {t} = useTranslation();
  const percent = Math.round(100 * (getRelativeChange(trend) ?? 0));
  if (
    percent === 0 ||
    INTERVAL_SCALE_TECHNIQUES.includes(worstPoint.point.technique)
  ) {
    return null;
  }
  const dayCount = differenceInCalendarDays(
    trend[trend.length - 1].takenAt,
    trend[0].takenAt,
  );
  return t('attention.change', {
    percent: `${percent > 0 ? '+' : '−'}${Math.abs(percent)}`,
    count: Math.max(1, dayCount),
  });
}

/** An item of the full list, with the reasons for its rank and its open actions. */
export function AttentionCard({item, openActionCount}: Props): ReactElement {
  const {t} = useTranslation();
  const {criticality} = item.asset;
  const description = joinParts([
    criticality !== null && t('attention.criticality', {value: criticality}),
    useChangeDescription(item),
  ]);
  return (
    <Surface style={styles.card}>
      <AttentionRow item={item} />
      <Divider />
      <Row gap="xs" wrap style={styles.footer}>
        <AppText variant="secondary">{description}</AppText>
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
  card: {gap: 0, paddingVertical: SPACING.xs, marginBottom: SPACING.md},
  footer: {justifyContent: 'space-between', paddingVertical: 10},
});
