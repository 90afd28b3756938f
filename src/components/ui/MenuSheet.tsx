import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LucideIcon} from './Icon';
import {IconButton} from './IconButton';
import {ListRow} from './ListRow';
import {ModalSheet} from './ModalSheet';
import type {Option} from './SegmentedControl';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** Falsy entries are left out, so that `canEdit && {…}` works. */
  items: (MenuItem | false | null | undefined)[];
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuProps & {onClose: () => void}): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      {closeSheet =>
        items.map(
          item =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.description}
                titleColor={item.isDestructive ? 'alarm' : 'text'}
                icon={item.icon}
                iconTone={item.isDestructive ? 'alarm' : 'brand'}
                onPress={() => closeSheet(item.onPress)}
              />
            ),
        )
      }
    </ModalSheet>
  );
}

/** The app bar's "more" button with its menu. It is hidden when there are no items. */
export function OverflowMenu(props: MenuProps): ReactElement | null {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.items.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export interface SheetOption<T> extends Option<T> {
  description?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<T> {
  title: string;
  options: readonly SheetOption<T>[];
  value: T | null;
  onChange: (value: T) => void;
  onClose: () => void;
}

export function OptionSheet<T>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<T>): ReactElement {
  return (
    <ModalSheet {...props}>
      {closeSheet =>
        options.map(option => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => closeSheet(() => onChange(option.value))}
          />
        ))
      }
    </ModalSheet>
  );
}
