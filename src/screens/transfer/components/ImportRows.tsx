import Activity from 'lucide-react-native/icons/activity';
import Box from 'lucide-react-native/icons/box';
import Folder from 'lucide-react-native/icons/folder';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../../components/ui';
import type {Node, Schemas} from '../../../domain/records';
import {joinParts, useFormat} from '../../../i18n/format';

const ENTITY_ICONS = {area: Folder, asset: Box, point: Activity, route: Route};

export function ProblemRow({
  problem,
}: {
  problem: Schemas['RegisterProblem'];
}): ReactElement {
  const {t} = useTranslation();
  const {row, column, code, parameters} = problem;
  const location = joinParts([
    row !== null && t('transfer.import.row', {row}),
    column && t(`transfer.columns.${column}`),
  ]);
  return (
    <ListRow
      title={location || t('transfer.import.wholeFile')}
      subtitle={t(`transfer.problems.${code}`, {replace: parameters})}
    />
  );
}

export function ChangeRow({
  change,
}: {
  change: Schemas['RecordChange'];
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {entity, isNew, name, parentName, values, addedPointCount} = change;

  function formatValue(
    column: Schemas['RegisterColumn'],
    value: string | number | null,
  ) {
    if (typeof value === 'number') {
      return formatNumber(value);
    }
    return column === 'asset_type' && value
      ? t(`common.assetType.${value as NonNullable<Node['assetType']>}`)
      : value || t('common.notSet');
  }

  const lines = [
    parentName,
    addedPointCount > 0 &&
      t('transfer.import.addedPoints', {count: addedPointCount}),
    ...values.map(
      ({column, oldValue, newValue}) =>
        `${t(`transfer.columns.${column}`)}: ${formatValue(column, oldValue)} → ${formatValue(column, newValue)}`,
    ),
  ];
  return (
    <ListRow
      icon={ENTITY_ICONS[entity]}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <Badge
          tone={isNew ? 'brand' : 'neutral'}
          label={t(
            isNew ? 'transfer.import.created' : 'transfer.import.updated',
          )}
        />
      }
    />
  );
}
