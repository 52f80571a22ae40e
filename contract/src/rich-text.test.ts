import fc from 'fast-check';
import {
  buildRichText,
  findExceededLimit,
  getPlainText,
  MAX_RICH_TEXT_DEPTH,
  MAX_RICH_TEXT_LENGTH,
  MAX_RICH_TEXT_LINK_COUNT,
  MAX_RICH_TEXT_NODE_COUNT,
  RichTextInput,
  TypedLinkUrl,
} from './rich-text';
import { type } from './schema';

const buildDocument = (...content) => ({ type: 'doc', content });
const buildParagraph = (text, marks = []) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] });
const buildLink = (href, attrs = {}) => buildParagraph('こちら', [{ type: 'link', attrs: { href, ...attrs } }]);
const isAccepted = (document) => !(RichTextInput(document) instanceof type.errors);

/** The document, the paragraph and the text count as three levels; quotes make up the rest. */
function buildNestedDocument(depth) {
  let block: object = buildParagraph('引用');
  for (let level = 3; level < depth; level++) block = { type: 'blockquote', content: [block] };
  return buildDocument(block);
}

test('keeps a document with every allowed node and mark unchanged', () => {
  const items = [{ type: 'listItem', content: [buildParagraph('ホルン')] }];
  const document = buildDocument(
    { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: '募集' }, { type: 'hardBreak' }] },
    { type: 'paragraph' },
    { type: 'bulletList', content: items },
    { type: 'orderedList', attrs: { start: 3 }, content: items },
    { type: 'blockquote', content: [buildLink('https://example.com/')] },
    buildParagraph(' <b>歓迎</b> ', [{ type: 'bold' }, { type: 'italic' }, { type: 'underline' }]),
  );

  expect(RichTextInput(document)).toEqual(document);
});

test('drops undeclared attributes', () => {
  const document = buildDocument(buildLink('https://example.com/', { onclick: 'run()' }));

  expect(RichTextInput(document)).toEqual(buildDocument(buildLink('https://example.com/')));
});

test.each([
  ['https://example.com/募集', true],
  ['http://example.com', true],
  ['mailto:band@example.com', true],
  ['javascript:alert(1)', false],
  ['javascript:alert(1)//\nhttps://example.com', false],
  ['data:text/html,a', false],
  ['windband://groups/1', false],
  ['tel:0120000000', false],
  ['//example.com', false],
  ['https://', false],
])('a link to %j gives isAccepted=%s', (href, expected) => {
  expect(isAccepted(buildDocument(buildLink(href)))).toBe(expected);
});

test.each([
  ['example.jp/form', 'https://example.jp/form'],
  ['ｅｘａｍｐｌｅ．ｊｐ', 'https://example.jp'],
  ['example.jp/@band', 'https://example.jp/@band'],
  ['wind.band@example.jp', 'mailto:wind.band@example.jp'],
  ['mailto:band@example.jp', 'mailto:band@example.jp'],
  ['http://example.jp', 'http://example.jp'],
])('the typed address %s links to %s', (address, expectedUrl) => {
  expect(TypedLinkUrl(address)).toBe(expectedUrl);
});

test.each(['申込フォーム', '045.123.4567', 'javascript:a.b', 'example.jp/a b'])(
  'refuses the typed address %s',
  (address) => {
    expect(TypedLinkUrl(address)).toBeInstanceOf(type.errors);
  },
);

test.each([
  ['an image', { type: 'image', attrs: { src: 'https://example.com/a.png' } }],
  ['an unknown mark', buildParagraph('赤', [{ type: 'textStyle' }])],
  ['text outside a paragraph', { type: 'text', text: '本文' }],
  ['a level 1 heading', { type: 'heading', attrs: { level: 1 } }],
  ['an empty list', { type: 'bulletList', content: [] }],
  ['NUL', buildParagraph('a\0')],
  ['an unpaired surrogate', buildParagraph('a\ud800')],
])('refuses %s', (_description, block) => {
  expect(isAccepted(buildDocument(buildParagraph('本文'), block))).toBe(false);
});

test('refuses a document with only white space', () => {
  expect(isAccepted(buildRichText(' \n\u3000'))).toBe(false);
});

describe.each([
  ['depth', MAX_RICH_TEXT_DEPTH, buildNestedDocument],
  ['length', MAX_RICH_TEXT_LENGTH, (length) => buildRichText('あ'.repeat(length))],
  ['nodeCount', MAX_RICH_TEXT_NODE_COUNT, (nodeCount) => buildRichText(`あ${'\n'.repeat(nodeCount - 3)}`)],
  [
    'linkCount',
    MAX_RICH_TEXT_LINK_COUNT,
    (count) => buildDocument(...Array(count).fill(buildLink('https://example.com'))),
  ],
])('the %s limit', (limit, maxSize, buildSizedDocument) => {
  test('admits a document at the limit', () => {
    expect(isAccepted(buildSizedDocument(maxSize))).toBe(true);
  });

  test('is reported for a document past the limit', () => {
    expect(findExceededLimit(buildSizedDocument(maxSize + 1))).toBe(limit);
  });
});

test('refuses 100,000 levels of nesting without overflowing the stack', () => {
  expect(isAccepted(buildNestedDocument(100_000))).toBe(false);
});

test('never throws on arbitrary JSON in place of a node or its properties', () => {
  const nodeTypes = fc.constantFrom('paragraph', 'heading', 'orderedList', 'listItem', 'text');
  const nodes = fc.record({ type: nodeTypes, content: fc.jsonValue(), attrs: fc.jsonValue(), marks: fc.jsonValue() });

  fc.assert(
    fc.property(fc.oneof(nodes, fc.jsonValue()), (node) => {
      expect(() => RichTextInput(buildDocument(node, { type: 'paragraph', content: [node] }))).not.toThrow();
    }),
    { seed: 1 },
  );
});

test('getPlainText returns the text that buildRichText was given', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (lines) => {
      expect(getPlainText(buildRichText(lines.join('\n')))).toBe(lines.join('\n'));
    }),
    { seed: 1 },
  );
});
