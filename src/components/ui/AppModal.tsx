import type {ReactElement} from 'react';
import {Modal, type ModalProps} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

/** An edge-to-edge modal that keeps a tablet's orientation and honours reduced motion. */
export function AppModal(props: ModalProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      {...props}
    />
  );
}
