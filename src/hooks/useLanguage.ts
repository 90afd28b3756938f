import type {Language} from '../domain/preferences';
import {getDeviceLanguage} from '../i18n';
import {useAppSelector} from '../redux/store';

export function useLanguage(): Language {
  return (
    useAppSelector(state => state.settings.language) ?? getDeviceLanguage()
  );
}
