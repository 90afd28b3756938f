import type {ReactElement} from 'react';
import {SwitchRow} from '../../../components/ui';
import {useBoundField} from '../../shared/form/fields';

interface Props {
  name: string;
  title: string;
  subtitle: string;
}

export function FormSwitchRow({name, ...props}: Props): ReactElement {
  const {value, onChange} = useBoundField<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
