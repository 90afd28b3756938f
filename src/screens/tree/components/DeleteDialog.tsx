import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog, TextInputField, useSnackbar} from '../../../components/ui';
import {isSameText} from '../../../domain/treeEditing';
import {useOperation} from '../../shared/useOperation';

export interface DeleteRequest {
  name: string;
  /** Says what disappears with the record. */
  message: string;
  onDelete: () => Promise<void>;
}

/** Deletes only after the user has typed `name`. */
export function DeleteDialog({
  name,
  message,
  onDelete,
  onClose,
}: DeleteRequest & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();
  const [typedName, setTypedName] = useState('');
  const [error, setError] = useState<string>();

  async function deleteRecord() {
    await onDelete();
    showSnackbar(t('tree.deleted', {name}));
    onClose();
  }

  return (
    <AlertDialog
      isDestructive
      title={t('tree.deleteTitle', {name})}
      message={message}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={!isSameText(typedName, name)}
      onConfirm={() => run(deleteRecord, setError)}
      onCancel={onClose}>
      <TextInputField
        label={t('tree.typeName')}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedName}
        onChangeText={setTypedName}
      />
    </AlertDialog>
  );
}
