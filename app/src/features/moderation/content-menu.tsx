import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionAtom } from '../../api/state';
import { IconButton } from '../../ui/button';
import { ContentMenuSheet, type AuthoredContent } from './content-menu-sheet';

/** Opens report and block for a message or article. Its author sees no button. */
export function ContentMenuButton({ content }: { content: AuthoredContent }): ReactNode {
  const { t } = useTranslation('moderation');
  // The content itself is kept, because a list can recycle this row for another item while the sheet is open.
  const [openContent, setOpenContent] = useState<AuthoredContent | null>(null);
  if (useAtomValue(sessionAtom)?.userId === content.author.id) return null;

  return (
    <>
      <IconButton
        label={t('menu')}
        icon="ellipsis-horizontal"
        color="textSecondary"
        onPress={() => setOpenContent(content)}
      />
      {openContent && <ContentMenuSheet content={openContent} onClose={() => setOpenContent(null)} />}
    </>
  );
}
