import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Touchable,
  type LucideIcon,
} from '../../../components/ui';
import {SPACING} from '../../../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** A row of a `ListGroup` that starts collapsed and shows `children` when pressed. */
export function Disclosure({icon, title, children}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <Icon icon={icon} color="textSecondary" />
        <AppText variant="control" style={styles.title}>
          {title}
        </AppText>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && <Column style={styles.content}>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  title: {flex: 1},
  content: {paddingBottom: SPACING.lg},
});
