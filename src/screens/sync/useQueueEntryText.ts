import type {TFunction} from 'i18next';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Factory from 'lucide-react-native/icons/factory';
import Fan from 'lucide-react-native/icons/fan';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {TECHNIQUE_ICONS, type LucideIcon} from '../../components/ui';
import type {QueueEntry} from '../../database/queueEntries';
import type {SyncFailure} from '../../database/schema';
import {joinParts, useFormat} from '../../i18n/format';

const SUBJECT_ICONS = {
  site: Factory,
  area: Folder,
  asset: Fan,
  point: Crosshair,
  route: Route,
  routeRun: Play,
  reading: TECHNIQUE_ICONS.vibration,
  action: ClipboardCheck,
  evidence: Paperclip,
  photo: Images,
};

const REASON_KEYS = {
  unreachable: 'unreachable',
  unauthorized: 'unauthorized',
  forbidden: 'forbidden',
  not_found: 'notFound',
  evidence_limit: 'evidenceLimit',
  site_access_lost: 'siteAccessLost',
  file_missing: 'fileMissing',
  http_500: 'server',
} as const;

export interface QueueEntryText {
  icon: LucideIcon;
  /** What was done, such as "New reading". */
  title: string;
  /** The names of the record, or an empty string if they have left the phone. */
  names: string;
  /** The names and the time of the write. */
  subtitle: string;
  /** Why the last try failed, or null. */
  reason: string | null;
}

function getSubject({item, nodeKind}: QueueEntry): keyof typeof SUBJECT_ICONS {
  if (item.entity === 'node') {
    return nodeKind ?? 'asset';
  }
  return item.entity === 'evidence' && item.media.length > 0
    ? 'photo'
    : item.entity;
}

function getReason({code, message}: SyncFailure, t: TFunction) {
  return code in REASON_KEYS
    ? t(`sync.reason.${REASON_KEYS[code as keyof typeof REASON_KEYS]}`)
    : t('sync.reason.other', {message});
}

/** Returns a function that describes a queue item in the user's words. */
export function useQueueEntryText(): (entry: QueueEntry) => QueueEntryText {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  return entry => {
    const {item, name, assetName, technique} = entry;
    const subject = getSubject(entry);
    const names = joinParts([assetName, name]);
    return {
      icon: technique ? TECHNIQUE_ICONS[technique] : SUBJECT_ICONS[subject],
      title: t(`sync.item.${subject}.${item.operation}`),
      names,
      subtitle: joinParts([names, formatDateTime(item.createdAt)]),
      reason: item.failure && getReason(item.failure, t),
    };
  };
}
