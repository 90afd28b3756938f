import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type LucideIcon} from '../../../components/ui';
import type {SyncState} from '../../../domain/records';
import type {Tone} from '../../../theme';

const BADGE_STYLES: Record<
  Exclude<SyncState, 'synced'>,
  {icon: LucideIcon; tone: Tone}
> = {
  local: {icon: Smartphone, tone: 'neutral'},
  uploading: {icon: CloudUpload, tone: 'brand'},
  failed: {icon: CloudAlert, tone: 'warning'},
};

/** Renders nothing for a synced record. */
export function SyncStateLabel({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement | null {
  const {t} = useTranslation();
  return syncState === 'synced' ? null : (
    <Badge
      label={t(`common.syncState.${syncState}`)}
      {...BADGE_STYLES[syncState]}
    />
  );
}
