import { buildRichText, type BlockNode, type RichText } from '@wind-band/contract/rich-text';

function parseBlock(block: string): BlockNode[] {
  if (block.startsWith('# ')) {
    return [{ type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: block.slice(2) }] }];
  }
  if (block.startsWith('> ')) return [{ type: 'blockquote', content: parseBlock(block.slice(2)) }];
  if (block.startsWith('- ')) {
    const lines = block.split('\n');
    return [
      { type: 'bulletList', content: lines.map((line) => ({ type: 'listItem', content: parseBlock(line.slice(2)) })) },
    ];
  }
  return buildRichText(block).content;
}

/** As in Markdown, a block that starts with "# " is a heading, with "> " a quote and with "- " a list. */
export function buildSampleBody(blocks: string[]): RichText {
  return { type: 'doc', content: blocks.flatMap(parseBlock) };
}
