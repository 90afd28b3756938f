import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  Column,
  OptionSheet,
  Row,
  SearchField,
  SegmentedControl,
} from '../../../components/ui';
import {countActionsByStatus} from '../../../database/actions';
import {
  ACTION_STATUSES,
  PRIORITIES,
  type ActionStatus,
  type Priority,
} from '../../../domain/actions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';

export interface ActionFilter {
  status: ActionStatus;
  priority: Priority | null;
  query: string;
}

interface Props {
  siteId: string;
  value: ActionFilter;
  onChange: (value: ActionFilter) => void;
}

export function ActionFilters({siteId, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const counts = useLiveQuery(countActionsByStatus, siteId).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusOptions = ACTION_STATUSES.map(status => {
    const name = t(`actions.status.${status}`);
    const count = status === 'closed' ? 0 : counts?.[status];
    return {value: status, label: count ? `${name} ${count}` : name};
  });
  const priorityOptions = [
    {value: null, label: t('actions.list.anyPriority')},
    ...[...PRIORITIES].reverse().map(priority => ({
      value: priority,
      label: t(`actions.priority.${priority}`),
    })),
  ];
  return (
    <>
      <SegmentedControl
        label={t('actions.field.status')}
        options={statusOptions}
        value={value.status}
        onChange={status => onChange({...value, status})}
      />
      <Row gap="sm">
        <Column grow>
          <SearchField
            placeholder={t('actions.list.search')}
            value={value.query}
            onChange={query => onChange({...value, query})}
          />
        </Column>
        <Chip
          role="button"
          label={
            value.priority
              ? t(`actions.priority.${value.priority}`)
              : t('actions.field.priority')
          }
          isSelected={value.priority !== null}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <OptionSheet
          title={t('actions.field.priority')}
          options={priorityOptions}
          value={value.priority}
          onChange={priority => onChange({...value, priority})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
