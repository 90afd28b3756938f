import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConditionStatus} from '../../domain/status';
import type {Tone} from '../../theme';
import {Badge} from './Badge';
import type {LucideIcon} from './Icon';

export const STATUS_APPEARANCES: Record<
  ConditionStatus,
  {tone: Tone; icon: LucideIcon}
> = {
  alarm: {tone: 'alarm', icon: OctagonAlert},
  warning: {tone: 'warning', icon: TriangleAlert},
  ok: {tone: 'ok', icon: Check},
  noData: {tone: 'neutral', icon: CircleDashed},
};

interface Props {
  status: ConditionStatus;
  /** A value to show instead of the status's name. */
  label?: string;
}

export function StatusBadge({status, label}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={label ?? t(`common.status.${status}`)}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
