import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../api/ApiError';
import {PermissionError} from '../domain/roles';

const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|disk is full|out of space|enough space/i;

function getErrorMessage(error: unknown, t: TFunction): string {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof PermissionError) {
    return t('errors.forbidden');
  }
  if (!(error instanceof ApiError)) {
    return STORAGE_FULL_PATTERN.test(message)
      ? t('errors.storageFull')
      : t('errors.unexpected', {message});
  }
  if (error.status === null) {
    return t('errors.unreachable');
  }
  if (error.status === 403) {
    return t('errors.forbidden');
  }
  if (error.status === 429) {
    return t('errors.rateLimited');
  }
  return error.isRefusal ? t('errors.refused', {message}) : t('errors.server');
}

/** Returns the one function that turns any error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => getErrorMessage(error, t);
}
