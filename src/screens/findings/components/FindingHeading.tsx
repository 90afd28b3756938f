import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement, ReactNode} from 'react';
import {AppText, Column, IconTile, Row} from '../../../components/ui';
import type {Tone} from '../../../theme';

interface Props {
  title: string;
  subtitle: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function FindingHeading({
  title,
  subtitle,
  tone,
  trailing,
}: Props): ReactElement {
  return (
    <Row>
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
