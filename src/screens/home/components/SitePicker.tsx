import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Factory from 'lucide-react-native/icons/factory';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Icon,
  OptionSheet,
  Row,
  Touchable,
} from '../../../components/ui';
import {useSiteSelection} from '../../../hooks/useSite';
import {selectSite} from '../../../redux/session/slice';
import {useAppDispatch} from '../../../redux/store';
import {SPACING} from '../../../theme';

export function SitePicker(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {site, sites} = useSiteSelection();
  const [isOpen, setIsOpen] = useState(false);
  if (site === null) {
    return <AppText variant="heading">{t('common.appName')}</AppText>;
  }
  return (
    <>
      <Touchable
        label={`${t('home.chooseSite')}, ${site.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.picker}>
        <Row gap="xs">
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {site.name}
          </AppText>
          <Icon icon={ChevronDown} />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('home.chooseSite')}
          options={sites.map(({id, name}) => ({
            value: id,
            label: name,
            icon: Factory,
          }))}
          value={site.id}
          onChange={siteId => dispatch(selectSite(siteId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends above the text, clear of the sync badge below it.
  picker: {justifyContent: 'flex-end', marginTop: -SPACING.xl},
  name: {flexShrink: 1},
});
