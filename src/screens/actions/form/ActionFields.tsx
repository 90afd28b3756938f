import {parseISO} from 'date-fns/parseISO';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../../components/ui';
import {PRIORITIES, toDueDate} from '../../../domain/actions';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {DateField} from '../../shared/form/DateField';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
  useBoundField,
} from '../../shared/form/fields';
import {useMembers} from '../useMembers';

export function TaskFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <Surface>
      <FormTextField
        name="title"
        label={t('actions.field.title')}
        placeholder={t('actions.form.titlePlaceholder')}
        maxLength={MAX_LENGTHS.title}
      />
      <FormSegmentedField
        name="priority"
        label={t('actions.field.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`actions.priority.${value}`),
        }))}
      />
      <FormTextField
        name="description"
        isOptional
        multiline
        label={t('actions.field.description')}
        placeholder={t('actions.form.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.longText}
      />
    </Surface>
  );
}

export function PlanningFields({siteId}: {siteId: string}): ReactElement {
  const {t} = useTranslation();
  const {members} = useMembers();
  const assigneeId = useBoundField<string | null>('assigneeId').value;
  const dueDate = useBoundField<string | null>('dueDate');
  const assigneeOptions = members
    .filter(
      ({id, isActive, siteIds}) =>
        id === assigneeId || (isActive && siteIds.includes(siteId)),
    )
    .map(member => ({value: member.id, label: member.displayName}));
  return (
    <Surface>
      <FormSelectField
        name="assigneeId"
        isOptional
        icon={User}
        label={t('actions.field.assigneeId')}
        options={[
          {value: null, label: t('actions.unassigned')},
          ...assigneeOptions,
        ]}
      />
      <DateField
        isOptional
        mode="date"
        label={t('actions.field.dueDate')}
        value={dueDate.value ? parseISO(dueDate.value) : null}
        onChange={date => dueDate.onChange(toDueDate(date))}
        onClear={() => dueDate.onChange(null)}
      />
    </Surface>
  );
}
