import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  FloatingActionButton,
  IconButton,
  MenuSheet,
  ScreenLayout,
  SearchField,
} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import type {Site} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePermission} from '../../hooks/useSession';
import type {TabScreenProps} from '../../navigation/types';
import {AsyncContent} from '../shared/AsyncContent';
import {NoAssetsPlaceholder} from '../shared/NoAssetsPlaceholder';
import {SiteScreen} from '../shared/SiteScreen';
import {StatusFilter} from './components/StatusFilter';
import {TreeList} from './components/TreeList';
import {useTreeFilter} from './useTreeFilter';
import {useTreeMenus} from './useTreeMenus';

function SiteTreeView({site, ...props}: TabScreenProps<'Tree'> & {site: Site}) {
  const {t} = useTranslation();
  const result = useLiveQuery(getSiteTree, site.id);
  const {filter, setFilter, searchInput} = useTreeFilter(props);
  // Typing stays responsive while a large tree is filtered.
  const listFilter = useDeferredValue(filter);
  const menus = useTreeMenus();
  const canEdit = usePermission('editTree');
  const [isEditing, setIsEditing] = useState(false);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const isEmpty = result.data?.roots.length === 0;
  const tree = isEmpty ? undefined : result.data;

  return (
    <ScreenLayout
      isScrollable={!tree}
      header={
        <>
          <AppBar title={t('common.tabs.tree')}>
            {canEdit && tree && (
              <IconButton
                icon={isEditing ? Check : Pencil}
                color={isEditing ? 'brand' : 'text'}
                label={t(isEditing ? 'tree.finishEditing' : 'tree.edit')}
                onPress={() => setIsEditing(!isEditing)}
              />
            )}
          </AppBar>
          {!isEmpty && (
            <SearchField
              ref={searchInput}
              placeholder={t('tree.search')}
              value={filter.query}
              onChange={query => setFilter({...filter, query})}
            />
          )}
          {tree && (
            <StatusFilter
              points={tree.points}
              value={filter.status}
              onChange={status => setFilter({...filter, status})}
            />
          )}
        </>
      }
      floatingButton={
        canEdit && (
          <FloatingActionButton
            label={t('tree.add')}
            onPress={() => setIsAddMenuOpen(true)}
          />
        )
      }>
      {tree ? (
        <TreeList
          siteName={site.name}
          tree={tree}
          filter={listFilter}
          menus={canEdit && isEditing ? menus : undefined}
        />
      ) : (
        <AsyncContent result={result}>
          {() => <NoAssetsPlaceholder />}
        </AsyncContent>
      )}
      {isAddMenuOpen && (
        <MenuSheet
          title={site.name}
          items={menus.listAddItems(site.id, null)}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
      {menus.dialog}
    </ScreenLayout>
  );
}

export function TreeScreen(props: TabScreenProps<'Tree'>): ReactElement {
  const {t} = useTranslation();
  return (
    <SiteScreen header={<AppBar title={t('common.tabs.tree')} />}>
      {site => <SiteTreeView key={site.id} site={site} {...props} />}
    </SiteScreen>
  );
}
