import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Fan from 'lucide-react-native/icons/fan';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Node, Technique} from '../../domain/records';
import {RADII, SIZES, useTheme, type ColorName, type Tone} from '../../theme';

export type {LucideIcon};

export const TECHNIQUE_ICONS: Record<Technique, LucideIcon> = {
  vibration: Activity,
  temperature: Thermometer,
  visual: Eye,
  process: Gauge,
  lubrication: Droplet,
  oil: FlaskConical,
};

export function getAssetIcon({assetType}: Pick<Node, 'assetType'>): LucideIcon {
  return assetType === 'rotating' ? Fan : Cylinder;
}

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  const strokeWidth = size < SIZES.icon ? 2.2 : SIZES.iconStroke;
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[`${tone}Fill`]},
      ]}>
      <Icon icon={icon} color={tone} size={Math.max(SIZES.icon, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
