import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  IconButton,
  MenuSheet,
  Row,
  Surface,
  TextButton,
  type MenuItem,
} from '../../../components/ui';
import type {Finding} from '../../../domain/records';
import {SPACING} from '../../../theme';
import {useFindingText} from '../useFindingText';
import {FindingHeading} from './FindingHeading';
import {StageMeter} from './StageMeter';

interface Props {
  finding: Finding;
  menuItems?: MenuItem[];
  onShowOnSpectrum?: (finding: Finding) => void;
}

export function FindingCard({
  finding,
  menuItems = [],
  onShowOnSpectrum,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {title, subtitle, evidence, step} = useFindingText()(finding);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Surface>
      <FindingHeading
        title={title}
        subtitle={subtitle}
        trailing={
          menuItems.length > 0 && (
            <IconButton
              variant="plain"
              icon={EllipsisVertical}
              label={t('findings.findingOptions', {title})}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {finding.stage !== null && <StageMeter stage={finding.stage} />}
      <AppText>{`${evidence} ${step}`}</AppText>
      {onShowOnSpectrum && (
        <Row style={styles.footer}>
          <TextButton
            label={t('findings.showOnSpectrum')}
            onPress={() => onShowOnSpectrum(finding)}
          />
        </Row>
      )}
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the surface's gap and padding.
  footer: {marginVertical: -SPACING.md},
});
