import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/ui';
import type {Point, Reading} from '../../../domain/records';

interface Props {
  point: Point;
  /** Becomes the action's evidence. Without it, the button is not the main one. */
  reading: Reading | undefined;
}

export function RaiseActionButton({point, reading}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      grow
      variant={reading ? 'primary' : 'secondary'}
      label={t('point.raiseAction')}
      onPress={() =>
        navigation.navigate('ActionForm', {
          assetId: point.assetId,
          pointId: point.id,
          readingId: reading?.id,
        })
      }
    />
  );
}
