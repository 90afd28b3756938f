import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, OptionSheet, Touchable} from '../../../components/ui';
import type {Point} from '../../../domain/records';
import type {TrendMetric} from '../../../domain/trend';
import {SPACING} from '../../../theme';
import {useMetricFormat} from '../useMetricFormat';

interface Props {
  point: Point;
  metrics: TrendMetric[];
  value: TrendMetric;
  onChange: (metric: TrendMetric) => void;
}

/** Names the trended value and its unit, and opens the choice if there is one. */
export function MetricSelector({
  point,
  metrics,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const getMetricFormat = useMetricFormat(point);
  const [isOpen, setIsOpen] = useState(false);
  const {name, unitLabel} = getMetricFormat(value);
  const text = [name, unitLabel].filter(Boolean).join(', ');
  if (metrics.length === 1) {
    return (
      <AppText variant="secondary" align="right" style={styles.text}>
        {text}
      </AppText>
    );
  }
  return (
    <>
      <Touchable
        label={`${t('point.trendValue')}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <AppText
          variant="secondary"
          color="brand"
          align="right"
          style={styles.text}>
          {text}
        </AppText>
        <Icon icon={ChevronDown} color="brand" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('point.trendValue')}
          options={metrics.map(metric => ({
            value: metric,
            label: getMetricFormat(metric).name,
            description: getMetricFormat(metric).unitLabel,
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the surface's padding.
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -14,
  },
  text: {flex: 1},
});
