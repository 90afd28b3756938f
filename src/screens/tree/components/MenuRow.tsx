import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  IconButton,
  MenuSheet,
  Row,
  type MenuItem,
} from '../../../components/ui';
import {SPACING} from '../../../theme';

interface Props {
  name: string;
  /** Without items, the row has no menu button. */
  items: MenuItem[] | undefined;
  children: ReactNode;
}

/** A list row with a menu button beside it. */
export function MenuRow({name, items, children}: Props): ReactElement {
  const {t} = useTranslation();
  // A copy of the props, since a recycled row shows another record.
  const [menu, setMenu] = useState<{title: string; items: MenuItem[]}>();
  return (
    <Row gap="none" style={items && styles.withButton}>
      <Column grow>{children}</Column>
      {items && (
        <IconButton
          variant="plain"
          color="brand"
          icon={EllipsisVertical}
          label={t('tree.optionsFor', {name})}
          onPress={() => setMenu({title: name, items})}
        />
      )}
      {menu && <MenuSheet {...menu} onClose={() => setMenu(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({withButton: {marginRight: -SPACING.md}});
