/** Load an asset or a point by id, with the loading and deleted-elsewhere states. */
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findAssetContext,
  findPointContext,
  type AssetContext,
  type PointContext,
} from '../../../database/tree';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {RecordScreen} from '../../shared/RecordScreen';

interface Props<Context> {
  id: string;
  children: (context: Context) => ReactElement;
}

export function AssetContextScreen({
  id,
  children,
}: Props<AssetContext>): ReactElement {
  const {t} = useTranslation();
  return (
    <RecordScreen
      result={useLiveQuery(findAssetContext, id)}
      missingTitle={t('assets.assetMissing')}
      missingMessage={t('assets.missingHint')}>
      {children}
    </RecordScreen>
  );
}

export function PointContextScreen({
  id,
  children,
}: Props<PointContext>): ReactElement {
  const {t} = useTranslation();
  return (
    <RecordScreen
      result={useLiveQuery(findPointContext, id)}
      missingTitle={t('assets.pointMissing')}
      missingMessage={t('assets.missingHint')}>
      {children}
    </RecordScreen>
  );
}
