import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

interface DialogRequest {
  title: string;
  content: ReactNode;
  onClose: () => void;
}

export const useSystemDialog = create<{ dialog: DialogRequest | null }>(() => ({ dialog: null }));

/** Shows what another app on the phone would, and resolves when the user returns to Keyway. */
export function showSystemDialog(title: string, content: ReactNode): Promise<void> {
  return new Promise((resolve) => {
    function onClose(): void {
      useSystemDialog.setState({ dialog: null });
      resolve();
    }
    useSystemDialog.setState({ dialog: { title, content, onClose } });
  });
}

export function SystemDialog(): ReactElement | null {
  const { dialog } = useSystemDialog();
  if (!dialog) return null;
  return (
    <dialog
      ref={(element) => element?.showModal()}
      className="preview-dialog"
      aria-label={dialog.title}
      onClose={dialog.onClose}
    >
      <form method="dialog">
        <header>
          <h3>On a phone, this opens</h3>
          <h2>{dialog.title}</h2>
        </header>
        {dialog.content}
        <button className="preview-button">Return to Keyway</button>
      </form>
    </dialog>
  );
}
