import {useImperativeHandle, useState} from 'react';

export {ScrollView} from 'react-native';

export default function ActionSheet({ref, onClose, children}) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    show: () => setIsOpen(true),
    hide: onClose,
  }));
  return isOpen ? children : null;
}
