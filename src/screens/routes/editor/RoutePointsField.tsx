import uniq from 'lodash/uniq';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import {MAX_ROUTE_POINT_COUNT, selectPoints} from '../../../domain/routes';
import type {SiteTree} from '../../../domain/tree';
import {joinParts} from '../../../i18n/format';
import {useBoundField} from '../../shared/form/fields';
import {PointOrderEditor} from './PointOrderEditor';
import {PointSelector} from './PointSelector';

const MAX_PREVIEW_ASSET_COUNT = 4;

/** The route form's `pointIds`, with a full-screen editor each for the choice and the order. */
export function RoutePointsField({tree}: {tree: SiteTree}): ReactElement {
  const {t} = useTranslation();
  const [editor, setEditor] = useState<'selection' | 'order' | null>(null);
  const {value, onChange, error} = useBoundField<string[]>('pointIds', ids => {
    if (selectPoints(tree.points, ids).length === 0) {
      return t('routes.form.pointsRequired');
    }
    return ids.length > MAX_ROUTE_POINT_COUNT
      ? t('routes.form.tooManyPoints', {max: MAX_ROUTE_POINT_COUNT})
      : undefined;
  });
  const points = selectPoints(tree.points, value);
  const assets = uniq(points.map(({asset}) => asset));
  const orderPreview = assets
    .slice(0, MAX_PREVIEW_ASSET_COUNT + 1)
    .map(({name}, index) => (index < MAX_PREVIEW_ASSET_COUNT ? name : '…'))
    .join(' › ');
  const editorProps = {points, onChange, onClose: () => setEditor(null)};
  return (
    <>
      <SectionHeader title={t('routes.form.points')} />
      <ListGroup>
        <ListRow
          hasChevron
          icon={ListChecks}
          title={t('routes.form.choosePoints')}
          subtitle={
            points.length === 0
              ? t('routes.form.noneChosen')
              : joinParts([
                  t('common.pointCount', {count: points.length}),
                  t('common.assetCount', {count: assets.length}),
                ])
          }
          onPress={() => setEditor('selection')}
        />
        {points.length > 1 && (
          <ListRow
            hasChevron
            icon={ArrowUpDown}
            title={t('routes.form.order')}
            subtitle={orderPreview}
            onPress={() => setEditor('order')}
          />
        )}
      </ListGroup>
      {error && (
        <AppText variant="secondary" color="alarm" role="alert">
          {error}
        </AppText>
      )}
      {editor === 'selection' && <PointSelector tree={tree} {...editorProps} />}
      {editor === 'order' && <PointOrderEditor {...editorProps} />}
    </>
  );
}
