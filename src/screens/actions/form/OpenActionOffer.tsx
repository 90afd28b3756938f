import type {ReactElement} from 'react';
import {useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, ListGroup, ListRow} from '../../../components/ui';
import {
  listOpenAssetActions,
  type ActionSummary,
} from '../../../database/actions';
import {MAX_EVIDENCE_COUNT} from '../../../domain/actions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {joinParts} from '../../../i18n/format';
import {createThemedStyles, RADII, SPACING} from '../../../theme';
import {useOperation} from '../../shared/useOperation';
import {useAddEvidence} from '../useAddEvidence';
import type {ActionValues} from './actionValues';

const MAX_OFFER_COUNT = 3;

interface Props {
  /** The reading that is added to the chosen action. */
  readingId: string | null;
  onOpenAction: (actionId: string) => void;
}

/** Offers the open actions of the form's asset in place of a new one. */
export function OpenActionOffer({
  readingId,
  onOpenAction,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const addEvidence = useAddEvidence();
  const {run} = useOperation();
  const {values} = useFormState<ActionValues>({subscription: {values: true}});
  const assetId = values?.assetId ?? '';
  const actions = useLiveQuery(listOpenAssetActions, assetId).data ?? [];
  if (actions.length === 0) {
    return null;
  }

  function canAttachReading({evidenceCount}: ActionSummary) {
    return readingId !== null && evidenceCount < MAX_EVIDENCE_COUNT;
  }

  async function chooseAction(action: ActionSummary) {
    if (readingId !== null) {
      await addEvidence(action, {readingId});
    }
    onOpenAction(action.id);
  }

  return (
    <View style={styles.offer}>
      <AppText variant="control" color="brand" style={styles.title}>
        {t('actions.form.offer', {count: actions.length})}
      </AppText>
      <ListGroup>
        {actions.slice(0, MAX_OFFER_COUNT).map(action => {
          const label = t(
            canAttachReading(action)
              ? 'actions.form.addToIt'
              : 'actions.form.openIt',
          );
          return (
            <ListRow
              key={action.id}
              title={action.title}
              subtitle={joinParts([
                t(`actions.priority.${action.priority}`),
                t(`actions.status.${action.status}`),
              ])}
              trailing={
                <AppText variant="control" color="brand">
                  {label}
                </AppText>
              }
              trailingLabel={label}
              onPress={() => run(() => chooseAction(action))}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  offer: {
    padding: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.brandFill,
  },
  title: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
}));
