import {useState} from 'react';
import {useServerUrl} from '../../hooks/useSignIn';

export interface ServerPrompt {
  serverUrl: string | null;
  isOpen: boolean;
  openDialog: () => void;
  closeDialog: () => void;
}

/** The server address and the state of the dialog that asks for it. */
export function useServerPrompt(): ServerPrompt {
  const [isOpen, setIsOpen] = useState(false);
  return {
    serverUrl: useServerUrl(),
    isOpen,
    openDialog: () => setIsOpen(true),
    closeDialog: () => setIsOpen(false),
  };
}
