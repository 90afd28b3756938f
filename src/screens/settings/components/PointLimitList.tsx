import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ChipGroup,
  Column,
  EmptyPlaceholder,
  ListGroupSegment,
  ListRow,
  SearchField,
  SectionHeader,
  TECHNIQUE_ICONS,
  useContentStyle,
} from '../../../components/ui';
import {hasLimits} from '../../../domain/limits';
import {createSearchMatcher} from '../../../domain/search';
import type {TreePoint} from '../../../domain/tree';
import {SPACING} from '../../../theme';
import {useLimitsDescription} from '../../assets/useLimitsDescription';
import {NoMatchPlaceholder} from '../../shared/NoMatchPlaceholder';

interface RowProps {
  treePoint: TreePoint;
  /** Whether the row is the first or the last of its asset. */
  isFirst: boolean;
  isLast: boolean;
}

function PointLimitRow({treePoint: {point, asset}, ...position}: RowProps) {
  const navigation = useNavigation();
  const describeLimits = useLimitsDescription();
  return (
    <Column gap="sm">
      {position.isFirst && (
        <SectionHeader title={asset.name} detail={asset.tagCode ?? undefined} />
      )}
      <ListGroupSegment {...position}>
        <ListRow
          hasChevron
          icon={TECHNIQUE_ICONS[point.technique]}
          iconTone="neutral"
          title={point.name}
          subtitle={describeLimits(point)}
          onPress={() =>
            navigation.navigate('PointLimits', {pointId: point.id})
          }
        />
      </ListGroupSegment>
    </Column>
  );
}

export function PointLimitList({points}: {points: TreePoint[]}): ReactElement {
  const {t} = useTranslation();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [showsOnlyUnset, setShowsOnlyUnset] = useState(false);
  const unsetCount = points.filter(({point}) => !hasLimits(point)).length;
  const rows = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return points.filter(
      ({point, asset}) =>
        !(showsOnlyUnset && hasLimits(point)) &&
        matchesQuery([asset.name, asset.tagCode, point.name]),
    );
  }, [points, query, showsOnlyUnset]);

  if (points.length === 0) {
    return (
      <EmptyPlaceholder
        icon={BellRing}
        title={t('assets.noPoints')}
        message={t('settings.noPointsHint')}
      />
    );
  }
  return (
    <>
      <Column gap="sm" style={styles.filters}>
        <SearchField
          placeholder={t('settings.searchPoints')}
          value={query}
          onChange={setQuery}
        />
        <ChipGroup
          label={t('settings.filterPoints')}
          options={[
            {value: false, label: `${t('tree.all')} ${points.length}`},
            {value: true, label: `${t('assets.noLimits')} ${unsetCount}`},
          ]}
          value={showsOnlyUnset}
          onChange={setShowsOnlyUnset}
        />
      </Column>
      <FlashList
        data={rows}
        keyExtractor={({point}) => point.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={NoMatchPlaceholder}
        renderItem={({item, index}) => (
          <PointLimitRow
            treePoint={item}
            isFirst={rows[index - 1]?.asset.id !== item.asset.id}
            isLast={rows[index + 1]?.asset.id !== item.asset.id}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
});
