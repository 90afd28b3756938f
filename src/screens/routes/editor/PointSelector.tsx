import difference from 'lodash/difference';
import Fan from 'lucide-react-native/icons/fan';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyPlaceholder,
  Icon,
  ListRow,
  SearchField,
  SectionHeader,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import {
  addRoutePoints,
  getPointIds,
  groupByAsset,
} from '../../../domain/routes';
import {createSearchMatcher} from '../../../domain/search';
import type {SiteTree, TreePoint} from '../../../domain/tree';
import {joinParts} from '../../../i18n/format';
import {NoMatchPlaceholder} from '../../shared/NoMatchPlaceholder';
import {GroupedList} from '../components/GroupedList';
import {EditorModal, type PointEditorProps} from './EditorModal';

export function PointSelector({
  tree,
  points,
  onChange,
  onClose,
}: PointEditorProps & {tree: SiteTree}): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = tree.points.filter(({point, asset}) =>
    matchesQuery([asset.name, asset.tagCode, point.name]),
  );
  const chosenPoints = new Set(points);
  const isChosen = (treePoint: TreePoint) => chosenPoints.has(treePoint);

  /** Adds `toggledPoints`, or removes them if all are chosen. */
  function togglePoints(toggledPoints: TreePoint[]) {
    onChange(
      getPointIds(
        toggledPoints.every(isChosen)
          ? difference(points, toggledPoints)
          : addRoutePoints(points, toggledPoints),
      ),
    );
  }

  const groups = groupByAsset(matches).map(group => ({
    header: (
      <SectionHeader
        title={joinParts([group.asset.name, group.asset.tagCode])}
        action={{
          label: t(
            group.points.every(isChosen)
              ? 'common.clear'
              : 'routes.form.selectAll',
          ),
          onPress: () => togglePoints(group.points),
        }}
      />
    ),
    items: group.points,
  }));
  return (
    <EditorModal
      title={t('routes.form.choosePoints')}
      subtitle={t('routes.form.chosen', {count: points.length})}
      toolbar={
        <SearchField
          placeholder={t('routes.form.search')}
          value={query}
          onChange={setQuery}
        />
      }
      onClose={onClose}>
      <GroupedList
        groups={groups}
        getKey={({point}) => point.id}
        renderItem={treePoint => (
          <ListRow
            role="checkbox"
            aria-checked={isChosen(treePoint)}
            icon={TECHNIQUE_ICONS[treePoint.point.technique]}
            iconTone={isChosen(treePoint) ? 'brand' : 'neutral'}
            title={treePoint.point.name}
            subtitle={t(`common.technique.${treePoint.point.technique}`)}
            trailing={
              <Icon
                icon={isChosen(treePoint) ? SquareCheck : Square}
                color={isChosen(treePoint) ? 'brand' : 'outline'}
                size={24}
              />
            }
            onPress={() => togglePoints([treePoint])}
          />
        )}
        placeholder={
          tree.points.length === 0 ? (
            <EmptyPlaceholder
              icon={Fan}
              title={t('routes.form.noPoints')}
              message={t('routes.form.noPointsHint')}
            />
          ) : (
            <NoMatchPlaceholder />
          )
        }
      />
    </EditorModal>
  );
}
