import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import {useTranslation} from 'react-i18next';
import type {LucideIcon} from '../../components/ui';
import type {SiteTree} from '../../domain/tree';
import type {Tone} from '../../theme';

interface EmptyAttention {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** Describes an empty list. A site without readings is not shown as healthy. */
export function useEmptyAttention({status}: SiteTree): EmptyAttention {
  const {t} = useTranslation();
  return status === 'noData'
    ? {
        icon: CircleDashed,
        tone: 'neutral',
        title: t('attention.noReadings'),
        message: t('attention.noReadingsHint'),
      }
    : {
        icon: Check,
        tone: 'ok',
        title: t('attention.allClear'),
        message: t('attention.allClearHint'),
      };
}
