import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Column, IconTile, Row} from '../../../components/ui';
import {SPACING, type Tone} from '../../../theme';

interface Props {
  title: string;
  subtitle: string;
  tone?: Tone;
  trailing?: ReactNode;
  /** Adds the padding that a row of a `ListGroup` needs. */
  isRow?: boolean;
}

export function FindingHeading({
  title,
  subtitle,
  tone,
  trailing,
  isRow,
}: Props): ReactElement {
  return (
    <Row style={isRow && styles.row}>
      <IconTile icon={Stethoscope} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACING.lg}});
