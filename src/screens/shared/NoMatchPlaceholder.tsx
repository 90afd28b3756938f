import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder} from '../../components/ui';

export function NoMatchPlaceholder(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyPlaceholder
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
    />
  );
}
