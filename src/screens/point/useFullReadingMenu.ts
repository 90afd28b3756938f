import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import {useTranslation} from 'react-i18next';
import {useSnackbar, type MenuItem} from '../../components/ui';
import type {Point, Reading} from '../../domain/records';
import {usePermission, useSession} from '../../hooks/useSession';
import {setBaseline} from '../../operations/setBaseline';
import {useReadingMenu, type ReadingMenu} from '../entry/useReadingMenu';
import {useOperation} from '../shared/useOperation';
import {useReadingExportItems} from '../transfer/useReadingExportItems';

function useBaselineItems(
  point: Point,
  reading: Reading | undefined,
): MenuItem[] {
  const {t} = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();
  if (!usePermission('setBaseline') || !reading?.spectrumKey) {
    return [];
  }

  function changeBaseline(readingId: string | null) {
    run(async () => {
      await setBaseline(session, point.id, readingId);
      showSnackbar(
        t(readingId ? 'point.baselineSet' : 'point.baselineRemoved'),
      );
    });
  }

  if (point.baselineReadingId === reading.id) {
    return [
      {
        label: t('point.removeBaseline'),
        icon: BookmarkX,
        onPress: () => changeBaseline(null),
      },
    ];
  }
  return reading.exclusionReason
    ? []
    : [
        {
          label: t('point.setBaseline'),
          description: t('point.setBaselineHint'),
          icon: Bookmark,
          onPress: () => changeBaseline(reading.id),
        },
      ];
}

/** Everything that the user's role may do with `reading`: baseline, share, exclude and delete. */
export function useFullReadingMenu(
  point: Point,
  reading: Reading | undefined,
  onDeleted?: () => void,
): ReadingMenu {
  const baselineItems = useBaselineItems(point, reading);
  const exportItems = useReadingExportItems(reading);
  const {items, sheet} = useReadingMenu(reading, onDeleted);
  return {items: [...baselineItems, ...exportItems, ...items], sheet};
}
