import { HalfWidthText, MAX_URL_LENGTH } from './fields';
import { type } from './schema';

export const MAX_RICH_TEXT_LENGTH = 20_000;
export const MAX_RICH_TEXT_NODE_COUNT = 2000;
export const MAX_RICH_TEXT_LINK_COUNT = 50;
/** Counted in nodes from the document down to its text. It allows lists four levels deep. */
export const MAX_RICH_TEXT_DEPTH = 12;

export const HEADING_LEVELS = [2, 3] as const;
const RICH_TEXT_STYLES = ['bold', 'italic', 'underline'] as const;
const MAX_MARK_COUNT = RICH_TEXT_STYLES.length + 1;

// Rich text is the JSON of the editor (Tiptap), restricted to the following nodes and marks.

type Mark = { type: (typeof RICH_TEXT_STYLES)[number] } | { type: 'link'; attrs: { href: string } };

export type InlineNode = { type: 'text'; text: string; marks?: Mark[] } | { type: 'hardBreak' };

export interface ListItemNode {
  type: 'listItem';
  content: BlockNode[];
}

export type BlockNode =
  | { type: 'paragraph'; content?: InlineNode[] }
  | { type: 'heading'; attrs: { level: (typeof HEADING_LEVELS)[number] }; content?: InlineNode[] }
  | { type: 'blockquote'; content: BlockNode[] }
  | { type: 'bulletList'; content: ListItemNode[] }
  | { type: 'orderedList'; attrs: { start: number | null }; content: ListItemNode[] };

export interface RichText {
  type: 'doc';
  content: BlockNode[];
}

export const LinkUrl = type(/^(https?:\/\/|mailto:)[^\s/\p{C}][^\s\p{C}]*$/u).atMostLength(MAX_URL_LENGTH);

const EMAIL_ADDRESS_PATTERN = /^[^\s:/@]+@[\w-]+(\.[\w-]+)+$/;
const HOST_NAME_PATTERN = /^([\w-]+\.)+[a-z]{2,}([/?#]|$)/i;

function addMissingScheme(address: string): string {
  if (EMAIL_ADDRESS_PATTERN.test(address)) return `mailto:${address}`;
  return HOST_NAME_PATTERN.test(address) ? `https://${address}` : address;
}

/** A link's address as a writer types it, with or without its scheme. */
export const TypedLinkUrl = HalfWidthText.pipe(addMissingScheme).to(LinkUrl);

const { doc: RichTextStructure } = type.module({
  mark: type({ type: type.enumerated(...RICH_TEXT_STYLES) }).or({ type: "'link'", attrs: { href: LinkUrl } }),
  // PostgreSQL can store neither NUL nor an unpaired surrogate.
  text: { type: "'text'", text: /^[^\0\p{Surrogate}]+$/u, 'marks?': 'mark[]' },
  hardBreak: { type: "'hardBreak'" },
  paragraph: { type: "'paragraph'", 'content?': '(text | hardBreak)[]' },
  heading: {
    type: "'heading'",
    attrs: { level: type.enumerated(...HEADING_LEVELS) },
    'content?': '(text | hardBreak)[]',
  },
  blockquote: { type: "'blockquote'", content: 'block[] > 0' },
  listItem: { type: "'listItem'", content: 'block[] > 0' },
  bulletList: { type: "'bulletList'", content: 'listItem[] > 0' },
  orderedList: { type: "'orderedList'", attrs: { start: 'number.integer | null' }, content: 'listItem[] > 0' },
  block: 'paragraph | heading | blockquote | bulletList | orderedList',
  doc: { type: "'doc'", content: 'block[] > 0' },
});

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getArrayProperty(value: unknown, key: string): unknown[] {
  const property = getProperty(value, key);
  return Array.isArray(property) ? property : [];
}

type RichTextLimit = 'depth' | 'nodeCount' | 'markCount' | 'linkCount' | 'length';

/** Returns the first limit that an unvalidated document exceeds. It does not recurse, and stops at that limit. */
export function findExceededLimit(document: unknown): RichTextLimit | null {
  const entries = [{ node: document, depth: 1 }];
  let textLength = 0;
  let linkCount = 0;

  for (const { node, depth } of entries) {
    const children = getArrayProperty(node, 'content');
    const marks = getArrayProperty(node, 'marks');
    const text = getProperty(node, 'text');
    if (depth > MAX_RICH_TEXT_DEPTH) return 'depth';
    if (entries.length + children.length > MAX_RICH_TEXT_NODE_COUNT) return 'nodeCount';
    if (marks.length > MAX_MARK_COUNT) return 'markCount';

    textLength += typeof text === 'string' ? text.length : 0;
    linkCount += marks.filter((mark) => getProperty(mark, 'type') === 'link').length;
    if (textLength > MAX_RICH_TEXT_LENGTH) return 'length';
    if (linkCount > MAX_RICH_TEXT_LINK_COUNT) return 'linkCount';
    entries.push(...children.map((child) => ({ node: child, depth: depth + 1 })));
  }
  return null;
}

/** Returns the text without formatting, one line per paragraph. */
export function getPlainText(node: RichText | BlockNode | ListItemNode | InlineNode): string {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'hardBreak':
      return '\n';
    case 'paragraph':
    case 'heading':
      return (node.content ?? []).map(getPlainText).join('');
    default:
      return node.content.map(getPlainText).join('\n');
  }
}

/** Builds a document with one paragraph per line of `text`. */
export function buildRichText(text: string): RichText {
  const content = text
    .split('\n')
    .map((line): BlockNode => ({ type: 'paragraph', ...(line !== '' && { content: [{ type: 'text', text: line }] }) }));
  return { type: 'doc', content };
}

/** A stored document. Used in responses only. */
export const RichText = type('object').as<RichText>();

/** A document with some text. The limits are checked first, so that the recursive schema never meets deep nesting. */
export const RichTextInput = type('object')
  .narrow((document, context) => {
    const limit = findExceededLimit(document);
    return limit === null || context.reject({ expected: `within the ${limit} limit`, actual: '' });
  })
  .pipe((document, context): RichText | ReturnType<typeof context.error> => {
    const result = RichTextStructure(document);
    if (result instanceof type.errors) {
      return context.error({ expected: 'made of allowlisted nodes, marks and link schemes', actual: '' });
    }
    return getPlainText(result).trim() === '' ? context.error({ expected: 'non-empty', actual: '' }) : result;
  });
