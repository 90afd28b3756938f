import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Divider,
  getAssetIcon,
  Icon,
  ListGroupSegment,
  ListRow,
  ScreenLayout,
  SearchField,
  useContentStyle,
} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import {createSearchMatcher} from '../../domain/search';
import type {TreeNode} from '../../domain/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {joinParts} from '../../i18n/format';
import {AsyncContent} from '../shared/AsyncContent';
import {NoAssetsPlaceholder} from '../shared/NoAssetsPlaceholder';
import {NoMatchPlaceholder} from '../shared/NoMatchPlaceholder';
import {PointRow} from '../shared/PointRow';
import {SiteScreen} from '../shared/SiteScreen';
import {useStartMeasurement} from './useStartMeasurement';

function AssetPoints({asset}: {asset: TreeNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startMeasurement = useStartMeasurement();
  return (
    <>
      <Divider />
      {asset.points.map(treePoint => (
        <PointRow
          key={treePoint.point.id}
          treePoint={treePoint}
          onPress={() => startMeasurement(treePoint.point)}
        />
      ))}
      <ListRow
        icon={Plus}
        title={t('entry.offRoute.newPoint')}
        titleColor="brand"
        onPress={() =>
          navigation.navigate('AdHocPoint', {assetId: asset.node.id})
        }
      />
    </>
  );
}

function AssetList({siteId, appBar}: {siteId: string; appBar: ReactElement}) {
  const {t} = useTranslation();
  const result = useLiveQuery(getSiteTree, siteId);
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [openAssetId, setOpenAssetId] = useState<string | null>(null);
  if (!result.data?.assets.length) {
    return (
      <ScreenLayout header={appBar}>
        <AsyncContent result={result}>
          {() => <NoAssetsPlaceholder />}
        </AsyncContent>
      </ScreenLayout>
    );
  }
  const matchesQuery = createSearchMatcher(query);
  const assets = result.data.assets.filter(({node, points}) =>
    matchesQuery([
      node.name,
      node.tagCode,
      ...points.map(({point}) => point.name),
    ]),
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          {appBar}
          <SearchField
            placeholder={t('tree.search')}
            value={query}
            onChange={setQuery}
          />
        </>
      }>
      <FlashList
        data={assets}
        keyExtractor={asset => asset.node.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={NoMatchPlaceholder}
        renderItem={({item: asset}) => {
          const {id, name, tagCode} = asset.node;
          const isOpen = id === openAssetId;
          return (
            <ListGroupSegment isFirst isLast>
              <ListRow
                aria-expanded={isOpen}
                icon={getAssetIcon(asset.node)}
                title={name}
                subtitle={joinParts([
                  tagCode,
                  t('common.pointCount', {count: asset.pointCount}),
                ])}
                trailing={
                  <Icon
                    icon={isOpen ? ChevronUp : ChevronDown}
                    color="textSecondary"
                  />
                }
                onPress={() => setOpenAssetId(isOpen ? null : id)}
              />
              {isOpen && <AssetPoints asset={asset} />}
            </ListGroupSegment>
          );
        }}
      />
    </ScreenLayout>
  );
}

export function OffRouteScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appBar = (
    <AppBar
      title={t('entry.offRoute.title')}
      subtitle={t('entry.offRoute.hint')}
      onBack={navigation.goBack}
    />
  );
  return (
    <SiteScreen header={appBar}>
      {site => <AssetList siteId={site.id} appBar={appBar} />}
    </SiteScreen>
  );
}
