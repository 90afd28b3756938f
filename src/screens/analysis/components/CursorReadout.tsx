import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {AppText, Column, IconButton, Row} from '../../../components/ui';

interface Step {
  label: string;
  /** Undefined when there is nothing to step to. */
  onPress: (() => void) | undefined;
}

interface Props {
  title: string;
  subtitle: string;
  previous: Step;
  next: Step;
}

/** The values at a cursor, between the buttons that step it. */
export function CursorReadout({
  title,
  subtitle,
  previous,
  next,
}: Props): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        variant="filled"
        icon={ChevronLeft}
        label={previous.label}
        disabled={!previous.onPress}
        onPress={() => previous.onPress?.()}
      />
      <Column gap="none" grow aria-live="polite">
        <AppText variant="rowTitle" align="center">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" align="center">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <IconButton
        variant="filled"
        icon={ChevronRight}
        label={next.label}
        disabled={!next.onPress}
        onPress={() => next.onPress?.()}
      />
    </Row>
  );
}
