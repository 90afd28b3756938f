import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import type {SiteTree} from '../../../domain/tree';
import {useAttentionItems} from '../useAttentionItems';
import {useEmptyAttention} from '../useEmptyAttention';
import {AttentionRow} from './AttentionRow';

const MAX_ROW_COUNT = 3;

export function AttentionSection({tree}: {tree: SiteTree}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useAttentionItems(tree);
  const empty = useEmptyAttention(tree);
  const seeAll = {
    label: t('attention.seeAll', {count: items.length}),
    onPress: () => navigation.navigate('Attention'),
  };
  return (
    <>
      <SectionHeader
        title={t('attention.title')}
        action={items.length > 0 ? seeAll : undefined}
      />
      <ListGroup>
        {items.length === 0 && (
          <ListRow
            icon={empty.icon}
            iconTone={empty.tone}
            title={empty.title}
            subtitle={empty.message}
          />
        )}
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <AttentionRow key={item.asset.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}
