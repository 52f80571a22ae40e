import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { useConfirm } from '../../../ui/use-confirm';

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
  const confirmAction = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('builder.deleteTitle'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete?.();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common:done')} onPress={onDone} />}>
      <SheetBody>
        {children}
        {onDelete && (
          <Button variant="destructive" icon="trash-outline" label={t('common:delete')} onPress={confirmDeletion} />
        )}
      </SheetBody>
    </Sheet>
  );
}
