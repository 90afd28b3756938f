import type {ValidationErrors} from 'final-form';
import Lock from 'lucide-react-native/icons/lock';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/accounts';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {FormTextField} from '../../shared/form/fields';

export function validateNewPassword(
  {newPassword = ''}: {newPassword?: string},
  t: TFunction,
): ValidationErrors {
  return isPasswordLongEnough(newPassword)
    ? undefined
    : {newPassword: t('auth.passwordTooShort', {min: MIN_PASSWORD_LENGTH})};
}

export function NewPasswordField(): ReactElement {
  const {t} = useTranslation();
  const form = useForm();
  return (
    <FormTextField
      name="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint', {min: MIN_PASSWORD_LENGTH})}
      icon={Lock}
      maxLength={MAX_LENGTHS.password}
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
    />
  );
}
