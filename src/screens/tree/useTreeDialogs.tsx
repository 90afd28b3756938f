import {useState, type ReactNode} from 'react';
import {DeleteDialog, type DeleteRequest} from './components/DeleteDialog';
import {NameDialog, type NameRequest} from './components/NameDialog';

export interface TreeDialogs {
  requestName: (request: NameRequest) => void;
  requestDeletion: (request: DeleteRequest) => void;
  /** The open dialog. Render it outside a list, whose rows are recycled. */
  dialog: ReactNode;
}

export function useTreeDialogs(): TreeDialogs {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const closeDialog = () => setDialog(null);
  return {
    dialog,
    requestName: request =>
      setDialog(<NameDialog {...request} onClose={closeDialog} />),
    requestDeletion: request =>
      setDialog(<DeleteDialog {...request} onClose={closeDialog} />),
  };
}
