import clamp from 'lodash/clamp';
import floor from 'lodash/floor';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Banner,
  Icon,
  SectionHeader,
  Touchable,
} from '../../../components/ui';
import type {EvidenceEntry} from '../../../database/evidence';
import {MAX_EVIDENCE_COUNT} from '../../../domain/actions';
import type {Action} from '../../../domain/records';
import {createThemedStyles, RADII, SPACING} from '../../../theme';
import {useAddEvidence} from '../useAddEvidence';
import {EvidenceSourceSheet} from './EvidenceSourceSheet';
import {EvidenceTile} from './EvidenceTile';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;

/** Two columns on a phone, three on a tablet and one at large text sizes. */
function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  return clamp(
    Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, fontScale))),
    1,
    MAX_COLUMN_COUNT,
  );
}

interface Props {
  action: Action;
  entries: EvidenceEntry[];
  /** Opens the sheet of the Add button on mount. */
  isInitiallyAdding: boolean;
}

export function EvidenceGallery({
  action,
  entries,
  isInitiallyAdding,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const addEvidence = useAddEvidence();
  const [isAdding, setIsAdding] = useState(isInitiallyAdding);
  // Three unrounded thirds can exceed the row in Yoga's floats, which wraps the last cell.
  const widthPercent = floor(100 / useColumnCount(), 2);
  const cellStyle = [styles.cell, {width: `${widthPercent}%`} as const];
  const freeCount = MAX_EVIDENCE_COUNT - entries.length;
  const photos = entries.filter(({item}) => item.kind === 'photo');
  return (
    <>
      <SectionHeader
        title={t('actions.evidence.title')}
        detail={t('actions.position', {
          number: entries.length,
          total: MAX_EVIDENCE_COUNT,
        })}
      />
      <View style={styles.grid}>
        {entries.map(entry => (
          <View key={entry.item.id} style={cellStyle}>
            <EvidenceTile
              entry={entry}
              photoNumber={photos.indexOf(entry) + 1}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Touchable
            label={t('actions.evidence.addLabel')}
            disabled={freeCount <= 0}
            onPress={() => setIsAdding(true)}
            style={styles.addTile}>
            <Icon icon={Plus} color="brand" size={26} />
            <AppText variant="control" color="brand">
              {t('actions.evidence.add')}
            </AppText>
          </Touchable>
        </View>
      </View>
      {freeCount <= 0 && (
        <Banner
          title={t('actions.evidence.limit', {max: MAX_EVIDENCE_COUNT})}
          message={t('actions.evidence.limitHint')}
        />
      )}
      {isAdding && (
        <EvidenceSourceSheet
          title={t('actions.evidence.addLabel')}
          maxCount={Math.max(1, freeCount)}
          readingPickerParams={{actionId: action.id}}
          onPhoto={jpeg => addEvidence(action, {jpeg})}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2},
  cell: {padding: SPACING.md / 2},
  addTile: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.surface,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.brandFill,
  },
}));
