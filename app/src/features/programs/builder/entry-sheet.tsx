import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { Sheet, SheetBody } from '../../../ui/sheet';

interface EntrySheetProps {
  title: string;
  onDone: () => unknown;
  onClose: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** Its fields belong to the program's form, so neither closing the sheet nor a killed process loses their input. */
export function EntrySheet({ title, onDone, onClose, onDelete, children }: EntrySheetProps): ReactNode {
  const { t } = useTranslation(['programs', 'common']);

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common:done')} onPress={onDone} />}>
      <SheetBody>
        {children}
        {onDelete && (
          <DestructiveButton
            icon="trash-outline"
            label={t('common:delete')}
            confirmation={{ title: t('builder.deleteTitle') }}
            onConfirm={onDelete}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
