import {parseISO} from 'date-fns/parseISO';
import truncate from 'lodash/truncate';
import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner, Column, TextButton} from '../../../components/ui';
import {listDroppedEdits, type DroppedEdit} from '../../../database/actions';
import {findRecord} from '../../../database/records';
import {canApplyChanges, type ActionChanges} from '../../../domain/actions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSession, useUser} from '../../../hooks/useSession';
import {useFormat} from '../../../i18n/format';
import {
  dismissDroppedEdit,
  reapplyDroppedEdit,
} from '../../../operations/actions';
import {useOperation} from '../../shared/useOperation';
import {useMembers} from '../useMembers';

const TITLE_TRUNCATION = {length: 48, separator: ' ', omission: '…'};

/** Returns a line such as "Priority: High" for each changed field. */
function useChangeLines({changes, action}: DroppedEdit): string[] {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {getMemberName} = useMembers();
  const assetId = changes.assetId ?? action.assetId;
  const asset = useLiveQuery(findRecord<'node'>, 'node', assetId).data;
  const {status, priority, dueDate, assigneeId = null} = changes;
  const texts = {
    status: status && t(`actions.status.${status}`),
    title: changes.title,
    description: changes.description,
    priority: priority && t(`actions.priority.${priority}`),
    assetId: asset?.name,
    assigneeId: getMemberName(assigneeId),
    dueDate: dueDate && formatDate(parseISO(dueDate)),
    closingNote: changes.closingNote,
  } satisfies Partial<Record<keyof ActionChanges, unknown>>;
  return (
    (Object.keys(texts) as (keyof typeof texts)[])
      .filter(field => field in changes)
      // Every status change also clears the closing note, which is not worth a line.
      .filter(field => !(field === 'closingNote' && status && !texts[field]))
      .map(
        field =>
          `${t(`actions.field.${field}`)}: ${texts[field] || t('common.notSet')}`,
      )
  );
}

function DroppedEditBanner({edit}: {edit: DroppedEdit}) {
  const {t} = useTranslation();
  const session = useSession();
  const {role} = useUser();
  const {run} = useOperation();
  const {action, changes} = edit;
  const message = [
    t('actions.droppedEdit.message', {
      title: truncate(action.title, TITLE_TRUNCATION),
    }),
    ...useChangeLines(edit),
  ].join('\n');
  return (
    <Banner
      icon={History}
      title={t('actions.droppedEdit.title')}
      message={message}>
      {canApplyChanges(role, action, changes) && (
        <TextButton
          label={t('actions.droppedEdit.apply')}
          onPress={() => run(() => reapplyDroppedEdit(session, edit))}
        />
      )}
      <TextButton
        label={t('actions.droppedEdit.dismiss')}
        onPress={() => run(() => dismissDroppedEdit(session, edit))}
      />
    </Banner>
  );
}

interface Props {
  siteId: string;
  /** Leaves out the edits of other actions. */
  actionId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Tells the user of their edits that lost to a later edit. Renders nothing if there are none. */
export function DroppedEditBanners({
  siteId,
  actionId,
  style,
}: Props): ReactElement | null {
  const edits = (useLiveQuery(listDroppedEdits, siteId).data ?? []).filter(
    ({action}) => actionId === undefined || action.id === actionId,
  );
  return edits.length === 0 ? null : (
    <Column role="alert" style={style}>
      {edits.map(edit => (
        <DroppedEditBanner key={edit.mutationId} edit={edit} />
      ))}
    </Column>
  );
}
