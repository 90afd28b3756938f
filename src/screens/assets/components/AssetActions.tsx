import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import {listOpenAssetActions} from '../../../database/actions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {ActionListItem} from '../../actions/components/ActionListItem';
import {AsyncContent} from '../../shared/AsyncContent';

export function AssetActions({assetId}: {assetId: string}): ReactElement {
  const {t} = useTranslation();
  const result = useLiveQuery(listOpenAssetActions, assetId);
  return (
    <>
      <SectionHeader title={t('assets.openActions')} />
      <AsyncContent result={result}>
        {actions =>
          actions.length === 0 ? (
            <ListGroup>
              <ListRow
                icon={Check}
                iconTone="neutral"
                title={t('assets.noOpenActions')}
              />
            </ListGroup>
          ) : (
            actions.map(action => (
              <ActionListItem key={action.id} action={action} />
            ))
          )
        }
      </AsyncContent>
    </>
  );
}
