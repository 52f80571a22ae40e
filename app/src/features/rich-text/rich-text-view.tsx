import type { BlockNode, InlineNode, ListItemNode, RichText } from '@wind-band/contract/rich-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useServices } from '../../services-context';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useConfirm } from '../../ui/use-confirm';

/** A link's text can hide its target, so the reader sees the address before leaving the app. */
function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation('richText');
  const { dialogs, links } = useServices();
  const colors = useColors();
  const confirmAction = useConfirm();

  async function openLink(): Promise<void> {
    const confirmation = { title: t('confirmOpenLink'), message: url, confirmLabel: t('open'), isDestructive: false };
    if (await confirmAction(confirmation)) await links.openUrl(url).catch(() => dialogs.showAlert(t('cannotOpenLink')));
  }

  return (
    <NativeText role="link" onPress={() => void openLink()} style={{ color: colors.accent }}>
      {children}
    </NativeText>
  );
}

// NativeText inherits the font of its paragraph or heading, which the app's Text would override.
function renderInlineNode(node: InlineNode, index: number): ReactNode {
  if (node.type === 'hardBreak') return '\n';

  const { text, marks = [] } = node;
  const link = marks.find((mark) => mark.type === 'link');
  return (
    <NativeText key={index} style={marks.map((mark) => markStyles[mark.type])}>
      {link === undefined ? text : <Link url={link.attrs.href}>{text}</Link>}
    </NativeText>
  );
}

function ItemList({ items, getMarker }: { items: ListItemNode[]; getMarker: (index: number) => string }): ReactNode {
  return (
    <Column role="list" gap="xs">
      {items.map((item, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <Text color="accent" style={[styles.paragraph, styles.marker]}>
            {getMarker(index)}
          </Text>
          <Column flex={1} gap="xs">
            <Blocks blocks={item.content} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function Block({ block }: { block: BlockNode }): ReactNode {
  const colors = useColors();
  switch (block.type) {
    case 'paragraph':
      return (
        <Text selectable style={styles.paragraph}>
          {block.content?.map(renderInlineNode)}
        </Text>
      );
    case 'heading':
      return (
        <Text role="heading" variant={block.attrs.level === 2 ? 'title' : 'subtitle'} style={styles.heading}>
          {block.content?.map(renderInlineNode)}
        </Text>
      );
    case 'blockquote':
      return (
        <Column gap="md" style={[styles.blockquote, { borderColor: colors.accent }]}>
          <Blocks blocks={block.content} />
        </Column>
      );
    case 'bulletList':
      return <ItemList items={block.content} getMarker={() => '•'} />;
    case 'orderedList':
      return <ItemList items={block.content} getMarker={(index) => `${(block.attrs.start ?? 1) + index}.`} />;
  }
}

function Blocks({ blocks }: { blocks: BlockNode[] }): ReactNode {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

/** Draws rich text with native views. */
export function RichTextView({ document }: { document: RichText }): ReactNode {
  return (
    <Column gap="md">
      <Blocks blocks={document.content} />
    </Column>
  );
}

const markStyles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  link: { textDecorationLine: 'underline' },
});

const styles = StyleSheet.create({
  paragraph: { lineHeight: 28 },
  heading: { marginTop: SPACING.sm },
  marker: { flexShrink: 0, minWidth: 20 },
  blockquote: { paddingLeft: SPACING.md, borderLeftWidth: 2 },
});
