import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sparkline} from '../../../components/charts/Sparkline';
import {ListRow, Row, StatusBadge} from '../../../components/ui';
import type {AttentionItem} from '../../../domain/attention';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts} from '../../../i18n/format';
import {useFindingText} from '../../findings/useFindingText';

/** An asset with the value and trend of its worst point, which a press opens. */
export function AttentionRow({item}: {item: AttentionItem}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatReading} = useMeasurementFormat();
  const getFindingText = useFindingText();
  const {asset, finding, trend} = item;
  const {point, latestReading, status} = item.worstPoint;
  const value = latestReading ? formatReading(latestReading, point) : undefined;
  const isExplainedByFinding = latestReading?.findings.some(
    ({id}) => id === finding?.id,
  );
  return (
    <ListRow
      title={asset.name}
      subtitle={joinParts([
        !isExplainedByFinding && point.name,
        finding && getFindingText(finding).title,
      ])}
      trailing={
        <Row gap="sm">
          <Sparkline
            values={trend.map(({overall}) => overall)}
            status={status}
          />
          <StatusBadge status={status} label={value} />
        </Row>
      }
      trailingLabel={`${value}, ${t(`common.status.${status}`)}`}
      onPress={() => navigation.navigate('PointDetail', {pointId: point.id})}
    />
  );
}
