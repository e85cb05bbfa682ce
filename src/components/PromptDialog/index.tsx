import type { ComponentProps, PropsWithChildren } from 'react';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface PromptDialogProps {
  title: string;
  cancelLabel: string;
  confirmButton: ComponentProps<typeof Button>;
  /** Also called when the dialog is closed. */
  onCancel(): void;
}

/** A dialog with one button that declines and one that goes ahead. */
export function PromptDialog({
  title,
  cancelLabel,
  confirmButton,
  onCancel,
  children,
}: PropsWithChildren<PromptDialogProps>) {
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button variant="outline" className="grow" label={cancelLabel} onPress={onCancel} />
          <Button {...confirmButton} className="grow" />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
