import {FlashList} from '@shopify/flash-list';
import Fan from 'lucide-react-native/icons/fan';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppModal,
  AppBar,
  EmptyPlaceholder,
  getAssetIcon,
  ListGroupSegment,
  ListRow,
  PickerField,
  ScreenLayout,
  SearchField,
  Surface,
  useContentStyle,
} from '../../../components/ui';
import {listAssetChoices} from '../../../database/actionOrigin';
import {findRecord} from '../../../database/records';
import {createSearchMatcher} from '../../../domain/search';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {joinParts} from '../../../i18n/format';
import {AsyncContent} from '../../shared/AsyncContent';
import {useBoundField} from '../../shared/form/fields';
import {NoMatchPlaceholder} from '../../shared/NoMatchPlaceholder';

interface PickerProps {
  siteId: string;
  assetId: string;
  onSelect: (assetId: string) => void;
  onClose: () => void;
}

function AssetPicker({siteId, assetId, onSelect, onClose}: PickerProps) {
  const {t} = useTranslation();
  const result = useLiveQuery(listAssetChoices, siteId);
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const choices = (result.data ?? []).filter(({asset, areaNames}) =>
    isMatch([asset.name, asset.tagCode, ...areaNames]),
  );
  const placeholder = result.data?.length ? (
    <NoMatchPlaceholder />
  ) : (
    <EmptyPlaceholder
      icon={Fan}
      title={t('actions.picker.noAssets')}
      message={t('actions.picker.noAssetsHint')}
    />
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          <AppBar title={t('actions.form.chooseAsset')} onClose={onClose} />
          <SearchField
            placeholder={t('actions.picker.searchAssets')}
            value={query}
            onChange={setQuery}
          />
        </>
      }>
      <FlashList
        data={choices}
        keyExtractor={({asset}) => asset.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <AsyncContent result={result}>{() => placeholder}</AsyncContent>
        }
        renderItem={({item: {asset, areaNames}, index}) => (
          <ListGroupSegment
            isFirst={index === 0}
            isLast={index === choices.length - 1}>
            <ListRow
              icon={getAssetIcon(asset)}
              title={asset.name}
              subtitle={joinParts([asset.tagCode, areaNames.join(' › ')])}
              isSelected={asset.id === assetId}
              onPress={() => onSelect(asset.id)}
            />
          </ListGroupSegment>
        )}
      />
    </ScreenLayout>
  );
}

/** Binds the form's `assetId` to a searchable list of the site's assets. */
export function AssetField({siteId}: {siteId: string}): ReactElement {
  const {t} = useTranslation();
  const {value, onChange, error} = useBoundField<string>('assetId', assetId =>
    assetId ? undefined : t('actions.form.assetRequired'),
  );
  const asset = useLiveQuery(findRecord<'node'>, 'node', value).data;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  return (
    <Surface>
      <PickerField
        label={t('actions.field.assetId')}
        placeholder={t('actions.form.chooseAsset')}
        icon={asset ? getAssetIcon(asset) : Fan}
        text={asset ? joinParts([asset.name, asset.tagCode]) : null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppModal onRequestClose={closePicker}>
          <AssetPicker
            siteId={siteId}
            assetId={value}
            onSelect={assetId => {
              onChange(assetId);
              closePicker();
            }}
            onClose={closePicker}
          />
        </AppModal>
      )}
    </Surface>
  );
}
