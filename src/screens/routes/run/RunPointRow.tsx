import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  ListRow,
  StatusBadge,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import {listActiveFindings} from '../../../domain/findings';
import type {RunPoint} from '../../../domain/routeRuns';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../../i18n/format';
import {useFindingText} from '../../findings/useFindingText';

interface Props {
  runPoint: RunPoint;
  isNext?: boolean;
  /** For a list that is not grouped by asset. */
  showsAsset?: boolean;
  onPress: () => void;
}

function MeasuredRow({runPoint, showsAsset, onPress}: Props) {
  const {t} = useTranslation();
  const {formatTime} = useFormat();
  const {formatReading} = useMeasurementFormat();
  const getFindingText = useFindingText();
  const {point, asset, reading} = runPoint;
  const rowProps = {title: point.name, onPress};
  if (reading === null || reading.exclusionReason !== null) {
    return (
      <ListRow
        {...rowProps}
        icon={Check}
        iconTone="neutral"
        subtitle={joinParts([
          showsAsset && asset.name,
          reading && t('routes.summary.excluded'),
        ])}
      />
    );
  }
  const value = formatReading(reading, point);
  const finding = listActiveFindings(reading.findings).at(0);
  return (
    <ListRow
      {...rowProps}
      icon={showsAsset ? TECHNIQUE_ICONS[point.technique] : Check}
      iconTone={showsAsset ? 'neutral' : 'ok'}
      subtitle={joinParts([
        showsAsset ? asset.name : formatTime(reading.takenAt),
        finding && getFindingText(finding).title,
      ])}
      trailing={<StatusBadge status={reading.status} label={value} />}
      trailingLabel={`${value}, ${t(`common.status.${reading.status}`)}`}
    />
  );
}

function SkippedRow({runPoint, showsAsset, onPress}: Props) {
  const {t} = useTranslation();
  const {point, asset, skipReason} = runPoint;
  const reason = skipReason && t(`routes.skip.reason.${skipReason}`);
  return (
    <ListRow
      icon={SkipForward}
      iconTone="neutral"
      title={point.name}
      subtitle={joinParts([
        showsAsset ? asset.name : t('routes.skip.skipped'),
        reason,
      ])}
      onPress={onPress}
    />
  );
}

function PendingRow({runPoint, isNext, showsAsset, onPress}: Props) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {formatReading} = useMeasurementFormat();
  const {point, asset, latestReading} = runPoint;
  const history = latestReading
    ? joinParts([
        t('routes.run.last', {value: formatReading(latestReading, point)}),
        formatRelativeDay(latestReading.takenAt),
      ])
    : t('routes.run.neverMeasured');
  const nextLabel = isNext ? t('routes.run.next') : undefined;
  return (
    <ListRow
      icon={TECHNIQUE_ICONS[point.technique]}
      iconTone={isNext ? 'brand' : 'neutral'}
      title={point.name}
      subtitle={
        showsAsset
          ? asset.name
          : joinParts([history, isNext && point.locationNote])
      }
      trailing={nextLabel && <Badge tone="brand" label={nextLabel} />}
      trailingLabel={nextLabel}
      onPress={onPress}
    />
  );
}

const ROWS = {done: MeasuredRow, skipped: SkippedRow, pending: PendingRow};

export function RunPointRow(props: Props): ReactElement {
  const StateRow = ROWS[props.runPoint.state];
  return <StateRow {...props} />;
}
