import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, StatusBadge, TECHNIQUE_ICONS} from '../../components/ui';
import type {TreePoint} from '../../domain/tree';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useFormat} from '../../i18n/format';

interface Props {
  treePoint: TreePoint;
  /** By default, when the point was last measured. */
  subtitle?: string;
  leading?: ReactNode;
  onPress: () => void;
}

export function PointRow({
  treePoint: {point, latestReading, status},
  subtitle,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {formatReading} = useMeasurementFormat();
  const value = latestReading ? formatReading(latestReading, point) : undefined;
  return (
    <ListRow
      icon={TECHNIQUE_ICONS[point.technique]}
      iconTone="neutral"
      title={point.name}
      subtitle={
        subtitle ??
        (latestReading
          ? formatRelativeDay(latestReading.takenAt)
          : t('tree.neverMeasured'))
      }
      trailing={<StatusBadge status={status} label={value} />}
      trailingLabel={[value, t(`common.status.${status}`)]
        .filter(Boolean)
        .join(', ')}
      {...props}
    />
  );
}
