import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import type {Action} from '../../../domain/records';
import {usePermission, useSession} from '../../../hooks/useSession';
import {editAction} from '../../../operations/actions';
import {FormTextField} from '../../shared/form/fields';
import {FormScreen} from '../../shared/form/FormScreen';
import {PlanningFields, TaskFields} from './ActionFields';
import {getActionChanges, getEditValues} from './actionValues';
import {AssetField} from './AssetField';

export function EditActionForm({action}: {action: Action}): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const canClose = usePermission('closeAction');
  // Comparing with the live row would undo a change that syncs in while the form is open.
  const [initialValues] = useState(() => getEditValues(action));
  return (
    <FormScreen
      title={t('actions.edit')}
      initialValues={initialValues}
      onSubmit={values =>
        editAction(session, action.id, getActionChanges(initialValues, values))
      }>
      <TaskFields />
      {action.status === 'closed' && canClose && (
        <Surface>
          <FormTextField
            name="closingNote"
            isOptional
            multiline
            label={t('actions.field.closingNote')}
            maxLength={MAX_LENGTHS.longText}
          />
        </Surface>
      )}
      <PlanningFields siteId={action.siteId} />
      <AssetField siteId={action.siteId} />
    </FormScreen>
  );
}
