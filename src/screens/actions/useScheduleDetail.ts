import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import type {Detail} from '../../components/ui';
import {isOverdue} from '../../domain/actions';
import type {Action} from '../../domain/records';
import {useServices} from '../../hooks/useServices';
import {useFormat} from '../../i18n/format';

/** Returns when the action is due, or when it was closed. */
export function useScheduleDetail(action: Action): Detail {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {clock} = useServices();
  if (action.closedAt !== null) {
    return {
      label: t('actions.status.closed'),
      value: formatDate(action.closedAt),
    };
  }
  // Unlike `new Date`, `parseISO` reads a calendar day in the local time zone.
  const value = action.dueDate
    ? formatDate(parseISO(action.dueDate))
    : t('common.notSet');
  return isOverdue(action, clock.getTime())
    ? {label: t('actions.overdue'), value, color: 'alarm'}
    : {label: t('actions.due'), value};
}
