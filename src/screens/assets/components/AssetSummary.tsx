import max from 'lodash/max';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  DetailGrid,
  Divider,
  getAssetIcon,
  IconTile,
  Row,
  STATUS_APPEARANCES,
  StatusBadge,
  Surface,
} from '../../../components/ui';
import type {AssetContext} from '../../../database/tree';
import {BEARING_ORDER_NAMES} from '../../../domain/bearing';
import {getWorstStatus} from '../../../domain/status';
import {countPointsByStatus} from '../../../domain/tree';
import {joinParts, useFormat} from '../../../i18n/format';

export function AssetSummary({asset, treePoints}: AssetContext): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatRelativeDay} = useFormat();
  const status = getWorstStatus(treePoints.map(treePoint => treePoint.status));
  const counts = countPointsByStatus(treePoints);
  const lastMeasuredAt = max(
    treePoints.map(({latestReading}) => latestReading?.takenAt),
  );
  const {bearing} = asset;
  return (
    <Surface>
      <Row>
        <IconTile
          icon={getAssetIcon(asset)}
          tone={STATUS_APPEARANCES[status].tone}
          size={52}
        />
        <Column gap="xs" grow>
          <Row gap="sm" wrap>
            <StatusBadge status={status} />
            {lastMeasuredAt && (
              <AppText variant="secondary">
                {formatRelativeDay(lastMeasuredAt)}
              </AppText>
            )}
          </Row>
          <AppText variant="secondary">
            {joinParts([
              t('common.pointCount', {count: treePoints.length}),
              counts.alarm > 0 && t('assets.inAlarm', {count: counts.alarm}),
              counts.warning > 0 &&
                t('assets.inWarning', {count: counts.warning}),
            ])}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <DetailGrid
        details={[
          asset.tagCode !== null && {
            label: t('assets.tagCode'),
            value: asset.tagCode,
          },
          asset.rpm === null
            ? {label: t('assets.type'), value: t('common.assetType.static')}
            : {
                label: t('assets.speed'),
                value: t('common.rpm', {value: formatNumber(asset.rpm)}),
              },
          asset.criticality !== null && {
            label: t('assets.criticality'),
            value: t('assets.criticalityValue', {value: asset.criticality}),
          },
        ]}
      />
      {asset.rpm !== null && (
        <AppText variant="secondary">
          {bearing
            ? joinParts(
                BEARING_ORDER_NAMES.map(
                  name =>
                    `${name.toUpperCase()}\u00a0${formatNumber(bearing[name], 2)}×`,
                ),
              )
            : t('assets.noBearing')}
        </AppText>
      )}
    </Surface>
  );
}
