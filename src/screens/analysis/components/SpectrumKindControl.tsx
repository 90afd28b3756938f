import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/ui';
import type {SpectrumKind} from '../../../domain/records';

const SPECTRUM_KINDS: SpectrumKind[] = ['velocity', 'acceleration', 'envelope'];

interface Props {
  label: string;
  value: SpectrumKind;
  onChange: (kind: SpectrumKind) => void;
}

export function SpectrumKindControl(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      {...props}
      options={SPECTRUM_KINDS.map(value => ({
        value,
        label: t(`point.spectrumKind.${value}`),
      }))}
    />
  );
}
