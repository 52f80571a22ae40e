import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorControls, TextFormat } from '../../ports/rich-text-editor';
import { useServices } from '../../services-context';
import { IconButton } from '../../ui/button';
import { Chip, ChipBar } from '../../ui/chip';
import { Column, Divider } from '../../ui/layout';
import { LinkSheet } from './link-sheet';

const COMMON_FORMATS: TextFormat[] = ['heading', 'bold', 'bulletList'];
const OTHER_FORMATS: TextFormat[] = ['orderedList', 'blockquote', 'underline', 'italic'];

export function EditorToolbar({ controls }: { controls: EditorControls }): ReactNode {
  const { formats, linkUrl, hasSelectedText, setLink, canUndo, undo } = controls;
  const { t } = useTranslation('richText');
  const { dialogs } = useServices();
  const [isEditingLink, setIsEditingLink] = useState(false);

  function editLink(): void {
    if (hasSelectedText || linkUrl !== undefined) setIsEditingLink(true);
    else dialogs.showAlert(t('selectLinkText'));
  }

  function renderFormatChip(format: TextFormat): ReactNode {
    const { isActive, toggle } = formats[format];
    return <Chip key={format} role="checkbox" label={t(`formats.${format}`)} isSelected={isActive} onPress={toggle} />;
  }

  return (
    <Column background="background">
      <Divider />
      <ChipBar>
        <IconButton label={t('undo')} icon="arrow-undo-outline" isDisabled={!canUndo} onPress={undo} />
        {COMMON_FORMATS.map(renderFormatChip)}
        <Chip label={t('link')} isSelected={linkUrl !== undefined} onPress={editLink} />
        {OTHER_FORMATS.map(renderFormatChip)}
      </ChipBar>
      {isEditingLink && <LinkSheet url={linkUrl} onChange={setLink} onClose={() => setIsEditingLink(false)} />}
    </Column>
  );
}
