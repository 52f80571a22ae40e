import { PAGE_SIZE } from '@wind-band/contract/fields';
import { createCompetitionWithRows, reviseFirstRow } from '../../../../test/factories/competitions';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function searchTitles(text) {
  const { items } = await server.client.pieces.search({ text });
  return items.map((piece) => piece.title);
}

test.each(['星の', 'らべる', 'ﾜﾙﾂ', 'ラヴェル 星', 'J.M.ラヴェル'])('search finds a piece by %s', async (text) => {
  await createCompetitionWithRows(server, [
    { freePiece: '星のワルツ', composer: 'M.ラヴェル' },
    { freePiece: '海の序曲' },
  ]);

  expect(await searchTitles(text)).toEqual(['星のワルツ']);
});

test.each(['', '%', '_', '\\'])('a search for %j finds nothing', async (text) => {
  await createCompetitionWithRows(server, [{ freePiece: '星のワルツ' }]);

  expect(await searchTitles(text)).toEqual([]);
});

test('search lists the titles that start with the text first', async () => {
  await createCompetitionWithRows(server, [{ freePiece: 'あの星' }, { freePiece: '星のワルツ' }]);

  expect(await searchTitles('星')).toEqual(['星のワルツ', 'あの星']);
});

test('search lists a piece once, however its composer is printed', async () => {
  await createCompetitionWithRows(
    server,
    ['M.ラヴェル', 'モーリス・ラベル', null].map((composer) => ({ freePiece: '星のワルツ', composer })),
  );

  expect(await searchTitles('星')).toEqual(['星のワルツ']);
});

test('search follows a corrected title', async () => {
  const competition = await createCompetitionWithRows(server, [{ freePiece: '星のワルシ' }]);

  await reviseFirstRow(server, competition, { freePiece: '星のワルツ' });

  expect(await searchTitles('星')).toEqual(['星のワルツ']);
});

test("search gives a required piece's year and number", async () => {
  await createCompetitionWithRows(server, [{ requiredPiece: '行進曲「若葉」', requiredPieceNumber: 2 }], {
    date: '2025-08-10',
  });

  expect(await server.client.pieces.search({ text: '若葉' })).toMatchObject({
    items: [{ year: 2025, requiredPieceNumber: 2 }],
  });
});

test('the second page of a search holds the remaining piece', async () => {
  await createCompetitionWithRows(
    server,
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({ freePiece: `序曲${index}` })),
  );
  const { nextCursor } = await server.client.pieces.search({ text: '序曲' });

  expect((await server.client.pieces.search({ text: '序曲', cursor: nextCursor })).items).toHaveLength(1);
});

test('search omits drafts', async () => {
  await createCompetitionWithRows(server, [{ freePiece: '星のワルツ' }], { status: 'draft' });

  expect(await searchTitles('星')).toEqual([]);
});
