import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, MenuSheet, useConfirmation} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import type {Evidence} from '../../../domain/records';
import {useSession} from '../../../hooks/useSession';
import {
  removeEvidence,
  replaceEvidence,
  setEvidenceCaption,
} from '../../../operations/evidence';
import {useOperation} from '../../shared/useOperation';
import {EvidenceSourceSheet} from './EvidenceSourceSheet';
import {TextDialog} from './TextDialog';

interface Props {
  item: Evidence;
  /** Names the item in the menu's title and the button's label. */
  name: string;
  variant: 'raised' | 'plain';
}

/** The button that edits the caption of an evidence item, replaces the item or removes it. */
export function EvidenceMenu({item, name, variant}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const {run} = useOperation();
  const [overlay, setOverlay] = useState<'menu' | 'caption' | 'source' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t(`actions.evidence.removeTitle.${item.kind}`),
      message: t(`actions.evidence.removeMessage.${item.kind}`),
      confirmLabel: t('actions.evidence.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeEvidence(session, item.id);
    }
  }

  const menuItems = [
    {
      label: t('actions.evidence.editCaption'),
      icon: Pencil,
      onPress: () => setOverlay('caption'),
    },
    {
      label: t('actions.evidence.replace'),
      icon: RefreshCw,
      onPress: () => setOverlay('source'),
    },
    {
      label: t('actions.evidence.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => run(confirmRemoval),
    },
  ];
  return (
    <>
      <IconButton
        variant={variant}
        icon={EllipsisVertical}
        label={`${t('common.more')}, ${name}`}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={name} items={menuItems} onClose={closeOverlay} />
      )}
      {overlay === 'caption' && (
        <TextDialog
          title={t('actions.evidence.captionTitle')}
          confirmLabel={t('common.save')}
          label={t('actions.evidence.caption')}
          maxLength={MAX_LENGTHS.shortText}
          initialText={item.caption}
          onSubmit={caption => setEvidenceCaption(session, item.id, caption)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'source' && (
        <EvidenceSourceSheet
          title={t('actions.evidence.replaceTitle')}
          readingPickerParams={{actionId: item.actionId, evidenceId: item.id}}
          onPhoto={jpeg => replaceEvidence(session, item, {jpeg})}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
