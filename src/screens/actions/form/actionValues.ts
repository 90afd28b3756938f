import pickBy from 'lodash/pickBy';
import type {ActionChanges} from '../../../domain/actions';
import type {Action} from '../../../domain/records';

export type ActionValues = Pick<
  Action,
  'title' | 'description' | 'priority' | 'assigneeId' | 'dueDate'
> & {
  /** Empty until an asset is chosen. */
  assetId: string;
};

export type EditValues = ActionValues & {closingNote: string};

export function trimValues<Values extends ActionValues>(
  values: Values,
): Values {
  return {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
  };
}

export function getEditValues(action: Action): EditValues {
  const {assetId, title, description, priority, assigneeId, dueDate} = action;
  return {
    assetId,
    title,
    description,
    priority,
    assigneeId,
    dueDate,
    closingNote: action.closingNote ?? '',
  };
}

/** Returns the fields that the user changed. A move to another asset also clears the point. */
export function getActionChanges(
  initialValues: EditValues,
  values: EditValues,
): ActionChanges {
  const {closingNote, ...changes}: Partial<EditValues> = pickBy(
    trimValues(values),
    (value, field) => value !== initialValues[field as keyof EditValues],
  );
  return {
    ...changes,
    ...(changes.assetId !== undefined && {pointId: null}),
    ...(closingNote !== undefined && {closingNote: closingNote.trim() || null}),
  };
}
