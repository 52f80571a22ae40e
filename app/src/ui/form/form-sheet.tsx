import type { ReactNode } from 'react';
import { Sheet, SheetBody } from '../sheet';
import { useConfirmDiscard } from '../use-confirm';

interface FormSheetProps {
  title: string;
  height?: 'content' | 'full';
  isDirty: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet of scrolling fields that asks before it is dismissed with unsaved input. */
export function FormSheet({ isDirty, onClose, children, ...sheet }: FormSheetProps): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet {...sheet} onClose={requestClose}>
      <SheetBody>{children}</SheetBody>
    </Sheet>
  );
}
