import { LinkUrl, type BlockNode, type InlineNode, type RichText } from '@wind-band/contract/rich-text';

function cleanInlineNode(node: InlineNode): InlineNode {
  if (node.type !== 'text' || node.marks === undefined) return node;
  return { ...node, marks: node.marks.filter((mark) => mark.type !== 'link' || LinkUrl.allows(mark.attrs.href)) };
}

function cleanBlock(block: BlockNode): BlockNode {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return block.content === undefined ? block : { ...block, content: block.content.map(cleanInlineNode) };
    case 'blockquote':
      return { ...block, content: block.content.map(cleanBlock) };
    default:
      return { ...block, content: block.content.map((item) => ({ ...item, content: item.content.map(cleanBlock) })) };
  }
}

/** Pasted text can bring links that the server refuses, such as tel: or a relative path. This keeps only their text. */
export function removeUnsupportedLinks(document: RichText): RichText {
  return { ...document, content: document.content.map(cleanBlock) };
}
