import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getReadingStatus, type Limits} from '../../domain/status';
import {createThemedStyles, RADII, useTheme} from '../../theme';
import {STATUS_LINE_COLORS} from './statusColors';

const END_MARGIN_SHARE = 0.4;
const KNOB_SIZE = 18;

interface Props {
  value: number;
  limits: Limits;
}

/** A bar of the point's status zones with a knob at `value`. Nothing is drawn without limits. */
export function LimitGauge({value, limits}: Props): ReactElement | null {
  const {colors} = useTheme();
  const styles = useStyles();
  const edges = [
    limits.lowAlarm,
    limits.lowWarn,
    limits.warn,
    limits.alarm,
  ].filter(limit => limit !== null);
  if (edges.length === 0) {
    return null;
  }
  const [lowest, highest] = [edges[0], edges[edges.length - 1]];
  const margin =
    END_MARGIN_SHARE * (Math.max(highest, 0) - Math.min(lowest, 0) || 1);
  const min = lowest > 0 ? 0 : lowest - margin;
  const max = highest + margin;
  const bounds = [min, ...edges, max];
  const status = getReadingStatus(value, limits);
  return (
    <View aria-hidden style={styles.gauge}>
      {bounds.slice(1).map((end, index) => {
        const zoneStatus = getReadingStatus((bounds[index] + end) / 2, limits);
        const zoneStyle = {
          width: `${((end - bounds[index]) / (max - min)) * 100}%` as const,
          opacity: zoneStatus === status ? 1 : 0.4,
        };
        const backgroundColor =
          colors[zoneStatus === 'ok' ? 'ok' : STATUS_LINE_COLORS[zoneStatus]];
        return (
          <View key={end} style={[styles.zone, zoneStyle]}>
            <View style={[styles.bar, {backgroundColor}]} />
          </View>
        );
      })}
      <View
        style={[
          styles.knob,
          {left: `${clamp((value - min) / (max - min), 0.02, 0.98) * 100}%`},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  gauge: {flexDirection: 'row', alignItems: 'center', height: KNOB_SIZE},
  zone: {paddingHorizontal: 1},
  bar: {height: 8, borderRadius: RADII.pill},
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
