import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  IconTile,
  Row,
  STATUS_APPEARANCES,
  Surface,
  TEXT_SCALE,
  Touchable,
  type LucideIcon,
} from '../../../components/ui';
import {listOpenActions} from '../../../database/actions';
import {countPointsByStatus, type SiteTree} from '../../../domain/tree';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {SPACING, type Tone} from '../../../theme';

interface TileProps {
  label: string;
  count: number;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

function CountTile({label, count, icon, tone, onPress}: TileProps) {
  return (
    <Touchable
      label={`${label}, ${count}`}
      onPress={onPress}
      style={styles.target}>
      <Surface style={styles.tile}>
        <Row gap="none" wrap style={styles.top}>
          <IconTile icon={icon} tone={tone} size={34} />
          <AppText variant="pageTitle">{count}</AppText>
        </Row>
        <AppText variant="secondary">{label}</AppText>
      </Surface>
    </Touchable>
  );
}

export function CountTiles({
  siteId,
  tree,
}: {
  siteId: string;
  tree: SiteTree;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openActions = useLiveQuery(listOpenActions, siteId).data ?? [];
  const counts = countPointsByStatus(tree.points);
  return (
    <Row wrap gap="sm" style={styles.tiles}>
      {(['alarm', 'warning'] as const).map(status => (
        <CountTile
          key={status}
          label={t(status === 'alarm' ? 'home.inAlarm' : 'home.inWarning')}
          count={counts[status]}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Tree', params: {status}})
          }
          {...STATUS_APPEARANCES[status]}
        />
      ))}
      <CountTile
        label={t('home.openActions')}
        count={openActions.length}
        icon={ClipboardCheck}
        tone="brand"
        onPress={() => navigation.navigate('Tabs', {screen: 'Actions'})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  target: {flexGrow: 1, flexBasis: 80 * TEXT_SCALE},
  tile: {flexGrow: 1, padding: SPACING.md, gap: SPACING.sm},
  top: {justifyContent: 'space-between'},
});
