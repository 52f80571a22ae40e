import type { ReactNode } from 'react';
import { Sheet, SheetBody } from '../sheet';

interface FormSheetProps {
  title: string;
  height?: 'content' | 'full';
  isDirty: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet of scrolling fields that asks before it is dismissed with unsaved input. */
export function FormSheet({ children, ...sheet }: FormSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <SheetBody>{children}</SheetBody>
    </Sheet>
  );
}
