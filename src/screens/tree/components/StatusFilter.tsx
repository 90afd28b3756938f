import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/ui';
import type {ConditionStatus} from '../../../domain/status';
import {countPointsByStatus, type TreePoint} from '../../../domain/tree';

const FILTER_STATUSES = ['alarm', 'warning', 'noData'] as const;

interface Props {
  points: TreePoint[];
  value: ConditionStatus | null;
  onChange: (status: ConditionStatus | null) => void;
}

export function StatusFilter({points, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  const counts = countPointsByStatus(points);
  const options = [
    {value: null, label: `${t('tree.all')} ${points.length}`},
    ...FILTER_STATUSES.map(value => ({
      value,
      label: `${t(`common.status.${value}`)} ${counts[value]}`,
    })),
  ];
  return <ChipGroup label={t('tree.filter')} options={options} {...props} />;
}
