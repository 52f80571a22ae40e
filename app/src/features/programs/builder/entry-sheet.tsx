import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { Sheet, SheetBody } from '../../../ui/sheet';
import type { ProgramForm } from './form-values';

interface EntrySheetProps {
  title: string;
  form: ProgramForm;
  /** The fields that the Done button validates. */
  path: 'greeting' | `items.${number}` | `members.${number}`;
  /** A blank entry is deleted when its sheet is dismissed. */
  isBlank?: boolean;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Its fields belong to the program's form, so neither closing the sheet nor a killed process loses their input. */
export function EntrySheet({ title, form, path, isBlank, onDelete, onClose, children }: EntrySheetProps): ReactNode {
  const { t } = useTranslation(['programs', 'common']);

  async function closeSheetIfValid(): Promise<void> {
    if (await form.trigger(path)) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={isBlank && onDelete ? onDelete : onClose}
      footer={<Button label={t('common:done')} onPress={closeSheetIfValid} />}
    >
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
