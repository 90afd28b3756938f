import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Column, Row} from '../../../components/ui';
import {createThemedStyles, RADII} from '../../../theme';

const STAGES = [2, 3, 4];

/** Hidden from screen readers, since the finding's title names the stage. */
export function StageMeter({stage}: {stage: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {STAGES.map(segmentStage => (
        <Column key={segmentStage} gap="xs" grow>
          <View style={[styles.bar, segmentStage <= stage && styles.reached]} />
          <AppText
            variant="secondary"
            color={segmentStage === stage ? 'text' : 'textSecondary'}>
            {t('findings.stage', {stage: segmentStage})}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider},
  reached: {backgroundColor: colors.bearingMarker},
}));
