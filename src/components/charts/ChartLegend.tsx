import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';
import {AppText, Row} from '../ui';
import {createSymbolPath} from './paths';

const SWATCH_SIZE = 14;
const SWATCH_CENTER = {x: 7, y: 7.5};
const SWATCH_PATHS = {
  band: 'M1 6H13V8H1Z',
  marker: 'M7 0v3M7 5.5v3M7 11v3',
  diamond: createSymbolPath('diamond', SWATCH_CENTER, 3),
  triangle: createSymbolPath('triangle', SWATCH_CENTER, 3),
};

export interface LegendEntry {
  label: string;
  shape: keyof typeof SWATCH_PATHS;
  color: ColorName;
}

/** Falsy entries are left out. */
export function ChartLegend({
  entries,
}: {
  entries: (LegendEntry | false | null | undefined)[];
}): ReactElement | null {
  const {colors} = useTheme();
  const shownEntries = entries.flatMap(entry => entry || []);
  if (shownEntries.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="sm">
      {shownEntries.map(({label, shape, color}) => (
        <Row key={label} gap="xs">
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <Path
              d={SWATCH_PATHS[shape]}
              fill={colors[color]}
              stroke={colors[color]}
              strokeWidth={1.6}
            />
          </Svg>
          <AppText variant="secondary">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
