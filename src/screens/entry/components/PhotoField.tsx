import {fromByteArray} from 'base64-js';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button, FieldFrame} from '../../../components/ui';
import {RADII} from '../../../theme';
import {PhotoSourceSheet} from '../../photos/PhotoSourceSheet';
import {useBoundField} from '../../shared/form/fields';

export function PhotoField({label}: {label: string}): ReactElement {
  const {t} = useTranslation();
  const {value, onChange} = useBoundField<Uint8Array | null>('photo');
  const [isChoosing, setIsChoosing] = useState(false);
  const uri = useMemo(
    () => value && `data:image/jpeg;base64,${fromByteArray(value)}`,
    [value],
  );
  return (
    <FieldFrame label={label} isOptional>
      {uri ? (
        <>
          <Image
            source={{uri}}
            alt={label}
            resizeMode="contain"
            style={styles.photo}
          />
          <Button
            variant="secondary"
            icon={Trash}
            label={t('entry.removePhoto')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          icon={Camera}
          label={t('entry.addPhoto')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <PhotoSourceSheet
          title={label}
          onPhoto={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.control},
});
