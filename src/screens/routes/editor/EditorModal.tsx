import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, AppModal, Button, ScreenLayout} from '../../../components/ui';
import type {TreePoint} from '../../../domain/tree';

/** An editor changes the form's value at once, so closing it loses nothing. */
export interface PointEditorProps {
  /** The chosen points in walking order. */
  points: TreePoint[];
  onChange: (pointIds: string[]) => void;
  onClose: () => void;
}

interface Props {
  title: string;
  subtitle: string;
  /** Stays in place below the title. */
  toolbar?: ReactNode;
  onClose: () => void;
  /** A list that scrolls itself. */
  children: ReactNode;
}

export function EditorModal(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <AppModal onRequestClose={props.onClose}>
      <ScreenLayout
        isScrollable={false}
        header={
          <>
            <AppBar
              title={props.title}
              subtitle={props.subtitle}
              onBack={props.onClose}
            />
            {props.toolbar}
          </>
        }
        footer={
          <Button grow label={t('common.done')} onPress={props.onClose} />
        }>
        {props.children}
      </ScreenLayout>
    </AppModal>
  );
}
