import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/ui';
import type {ActionStatus, Priority} from '../../../domain/actions';
import type {Tone} from '../../../theme';

const PRIORITY_TONES: Record<Priority, Tone> = {
  low: 'neutral',
  medium: 'neutral',
  high: 'warning',
  urgent: 'alarm',
};

const STATUS_TONES: Record<ActionStatus, Tone> = {
  open: 'brand',
  in_progress: 'brand',
  closed: 'ok',
};

export function PriorityBadge({priority}: {priority: Priority}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`actions.priority.${priority}`)}
      tone={PRIORITY_TONES[priority]}
    />
  );
}

export function ActionStatusBadge({
  status,
}: {
  status: ActionStatus;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge label={t(`actions.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
