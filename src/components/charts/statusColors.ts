import type {ConditionStatus} from '../../domain/status';
import type {ColorName} from '../../theme';

export const STATUS_LINE_COLORS: Record<ConditionStatus, ColorName> = {
  ok: 'brand',
  noData: 'brand',
  warning: 'warningLine',
  alarm: 'alarm',
};
