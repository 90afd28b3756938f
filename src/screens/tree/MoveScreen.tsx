import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Factory from 'lucide-react-native/icons/factory';
import Folder from 'lucide-react-native/icons/folder';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Button,
  getAssetIcon,
  ListGroupSegment,
  ListRow,
  ScreenLayout,
  SearchField,
  useContentStyle,
  useSnackbar,
} from '../../components/ui';
import {findMoveOptions, type MoveOptions} from '../../database/moves';
import {createSearchMatcher} from '../../domain/search';
import {formatPath} from '../../domain/treeEditing';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {joinParts} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {updateNode} from '../../operations/editNodes';
import {movePoint} from '../../operations/editPoints';
import {NoMatchPlaceholder} from '../shared/NoMatchPlaceholder';
import {RecordScreen} from '../shared/RecordScreen';
import {RoleScreen} from '../shared/RoleScreen';
import {useOperation} from '../shared/useOperation';

type MoveTarget = RootScreenProps<'Move'>['route']['params'];

function listDestinationRows(
  {entity}: MoveTarget,
  {site, destinations}: MoveOptions,
) {
  const nodeRows = destinations.map(({node, areaNames}) => ({
    id: node.id,
    name: node.name,
    detail: joinParts([formatPath(areaNames), node.tagCode]),
    icon: node.kind === 'area' ? Folder : getAssetIcon(node),
  }));
  const siteRow = {id: null, name: site.name, detail: '', icon: Factory};
  return entity === 'node' ? [siteRow, ...nodeRows] : nodeRows;
}

function DestinationPicker({
  target,
  options,
}: {
  target: MoveTarget;
  options: MoveOptions;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const contentStyle = useContentStyle();
  const {run, isRunning} = useOperation();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(options.parentId);
  const allRows = listDestinationRows(target, options);
  const destination = allRows.find(row => row.id === selectedId);
  const matchesQuery = createSearchMatcher(query);
  const rows = allRows.filter(row => matchesQuery([row.name, row.detail]));

  async function moveTarget() {
    await (target.entity === 'point' && selectedId !== null
      ? movePoint(session, target.id, selectedId)
      : updateNode(session, target.id, {parentId: selectedId}));
    showSnackbar(t('tree.moved', {name: destination?.name}));
    navigation.goBack();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          <AppBar
            title={t('tree.moveTitle')}
            subtitle={options.name}
            onClose={navigation.goBack}
          />
          <SearchField
            placeholder={t('tree.searchDestination')}
            value={query}
            onChange={setQuery}
          />
        </>
      }
      footer={
        <Button
          grow
          label={t('tree.moveHere')}
          disabled={!destination || selectedId === options.parentId}
          isBusy={isRunning}
          onPress={() => run(moveTarget)}
        />
      }>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.id)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={NoMatchPlaceholder}
        renderItem={({item, index}) => (
          <ListGroupSegment
            isFirst={index === 0}
            isLast={index === rows.length - 1}>
            <ListRow
              icon={item.icon}
              title={item.name}
              subtitle={joinParts([
                item.detail,
                item.id === options.parentId && t('tree.currentLocation'),
              ])}
              isSelected={item.id === selectedId}
              onPress={() => setSelectedId(item.id)}
            />
          </ListGroupSegment>
        )}
      />
    </ScreenLayout>
  );
}

export function MoveScreen({
  route: {params},
}: RootScreenProps<'Move'>): ReactElement {
  const {t} = useTranslation();
  const result = useLiveQuery(findMoveOptions, params.entity, params.id);
  return (
    <RoleScreen permission="editTree">
      <RecordScreen
        result={result}
        missingTitle={t('tree.missing')}
        missingMessage={t('assets.missingHint')}>
        {options => <DestinationPicker target={params} options={options} />}
      </RecordScreen>
    </RoleScreen>
  );
}
