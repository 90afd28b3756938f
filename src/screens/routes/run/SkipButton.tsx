import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, SegmentedControl} from '../../../components/ui';
import {
  listPendingAssetPoints,
  type RunPoint,
  type RunProgress,
  type SkipReason,
} from '../../../domain/routeRuns';
import {getPointIds} from '../../../domain/routes';
import {useSession} from '../../../hooks/useSession';
import {skipPoints} from '../../../operations/routeRuns';
import {useOperation} from '../../shared/useOperation';
import {SkipSheet} from './SkipSheet';

interface Props {
  progress: RunProgress;
  runPoint: RunPoint;
  onSkipped?: () => Promise<void>;
}

/** Skips a point, or every pending point of its asset, with a reason. */
export function SkipButton({
  progress,
  runPoint,
  onSkipped,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {run} = useOperation();
  const [isOpen, setIsOpen] = useState(false);
  const [isWholeAsset, setIsWholeAsset] = useState(false);
  const {point, asset} = runPoint;
  const assetPoints = listPendingAssetPoints(progress.points, asset.id);

  function openSheet() {
    setIsWholeAsset(false);
    setIsOpen(true);
  }

  async function skipWithReason(reason: SkipReason) {
    const pointIds = getPointIds(isWholeAsset ? assetPoints : [runPoint]);
    await skipPoints(session, progress.run.id, pointIds, reason);
    await onSkipped?.();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('routes.skip.skip')}
        onPress={openSheet}
      />
      {isOpen && (
        <SkipSheet
          title={t('routes.skip.title', {
            name: isWholeAsset ? asset.name : point.name,
          })}
          onSelect={reason => run(() => skipWithReason(reason))}
          onClose={() => setIsOpen(false)}>
          {assetPoints.length > 1 && (
            <SegmentedControl
              label={t('routes.skip.scope')}
              options={[
                {value: false, label: t('routes.skip.point')},
                {
                  value: true,
                  label: t('routes.skip.asset', {total: assetPoints.length}),
                },
              ]}
              value={isWholeAsset}
              onChange={setIsWholeAsset}
            />
          )}
        </SkipSheet>
      )}
    </>
  );
}
