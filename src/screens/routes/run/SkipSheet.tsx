import Ban from 'lucide-react-native/icons/ban';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HardHat from 'lucide-react-native/icons/hard-hat';
import PowerOff from 'lucide-react-native/icons/power-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, ModalSheet, type LucideIcon} from '../../../components/ui';
import type {SkipReason} from '../../../domain/routeRuns';

const REASON_ICONS: Record<SkipReason, LucideIcon> = {
  not_running: PowerOff,
  no_access: Ban,
  unsafe: HardHat,
  sensor_problem: BluetoothOff,
  out_of_time: Clock,
  other: Ellipsis,
};

const REASONS = Object.keys(REASON_ICONS) as SkipReason[];

interface Props {
  title: string;
  onSelect: (reason: SkipReason) => void;
  onClose: () => void;
  /** Controls above the reasons. */
  children?: ReactNode;
}

/** Asks for the reason of a skip. */
export function SkipSheet({onSelect, children, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ModalSheet {...props}>
      {closeSheet => (
        <>
          {children}
          {REASONS.map(reason => (
            <ListRow
              key={reason}
              icon={REASON_ICONS[reason]}
              title={t(`routes.skip.reason.${reason}`)}
              onPress={() => closeSheet(() => onSelect(reason))}
            />
          ))}
        </>
      )}
    </ModalSheet>
  );
}
