import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ActionParams} from '../../../navigation/groups/action';
import {PhotoSourceSheet} from '../../photos/PhotoSourceSheet';

interface Props extends ComponentProps<typeof PhotoSourceSheet> {
  readingPickerParams: ActionParams['ReadingPicker'];
}

/** Offers the camera, the gallery and the asset's readings. */
export function EvidenceSourceSheet({
  readingPickerParams,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const readingItem = {
    label: t('actions.evidence.attachReading'),
    icon: Activity,
    onPress: () => navigation.navigate('ReadingPicker', readingPickerParams),
  };
  return <PhotoSourceSheet {...props} extraItems={[readingItem]} />;
}
