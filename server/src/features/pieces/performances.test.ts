import { PAGE_SIZE } from '@wind-band/contract/fields';
import { MAX_PIECE_TEXT_LENGTH } from '@wind-band/contract/performances';
import { createCompetitionWithRows, reviseCompetition, reviseFirstRow } from '../../../../test/factories/competitions';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function countPerformances(piece) {
  return (await server.client.pieces.listPerformances(piece)).items.length;
}

test.each([
  ['listPerformances', { title: '星のワルツ' }, { items: [] }],
  ['getStatistics', { title: '星のワルツ' }, { performanceCount: 0 }],
])('%s omits drafts', async (route, input, expectedResponse) => {
  await createCompetitionWithRows(server, [{ freePiece: '星のワルツ' }], { status: 'draft' });

  expect(await server.client.pieces[route](input)).toMatchObject(expectedResponse);
});

test.each(['歌劇「星の王女」より', '「星の王女」より 夜明け', '星の王女 より'])(
  '%s is the piece 星の王女',
  async (freePiece) => {
    await createCompetitionWithRows(server, [{ freePiece }]);

    expect(await countPerformances({ title: '星の王女' })).toBe(1);
  },
);

test("another composer's piece of the same title is a different piece", async () => {
  await createCompetitionWithRows(
    server,
    ['バーンズ', 'バーンスタイン'].map((composer) => ({ freePiece: '交響曲第3番', composer })),
  );

  expect(await countPerformances({ title: '交響曲第３番', composer: 'J.バーンズ' })).toBe(1);
});

test('a required piece is identified by its year and number', async () => {
  await createCompetitionWithRows(server, [{ requiredPieceNumber: 2 }, { requiredPieceNumber: 3 }], {
    date: '2025-08-10',
  });
  await createCompetitionWithRows(server, [{ requiredPieceNumber: 2 }], { date: '2026-08-10' });

  expect(await countPerformances({ year: 2025, requiredPieceNumber: 2 })).toBe(1);
});

test('a required piece includes each row that prints its number, its title or both', async () => {
  const rows = [
    { requiredPieceNumber: 2 },
    { requiredPiece: '若葉' },
    { requiredPieceNumber: 2, requiredPiece: '若葉' },
  ];
  await createCompetitionWithRows(server, rows, { date: '2025-08-10' });

  const statistics = await server.client.pieces.getStatistics({ title: '若葉', year: 2025, requiredPieceNumber: 2 });

  expect(statistics.performanceCount).toBe(3);
});

test('statistics follow a corrected award', async () => {
  const competition = await createCompetitionWithRows(server, [{ freePiece: '序曲', award: 'gold' }]);

  await reviseFirstRow(server, competition, { award: 'silver' });

  expect(await server.client.pieces.getStatistics({ title: '序曲' })).toMatchObject({
    awardCounts: { gold: 0, silver: 1 },
  });
});

test('statistics omit another piece', async () => {
  await createCompetitionWithRows(server, [{ freePiece: '序曲' }, { freePiece: '舞曲' }]);

  expect(await server.client.pieces.getStatistics({ title: '序曲' })).toMatchObject({ performanceCount: 1 });
});

test('statistics omit a deleted row', async () => {
  const competition = await createCompetitionWithRows(server, [{ freePiece: '序曲' }]);

  await reviseCompetition(server, competition, { performances: [] });

  expect(await server.client.pieces.getStatistics({ title: '序曲' })).toMatchObject({ performanceCount: 0 });
});

test('statistics count ten simultaneous publications that list two pieces in opposite orders', async () => {
  const rows = [{ freePiece: '序曲' }, { freePiece: '舞曲' }];

  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createCompetitionWithRows(server, index % 2 === 0 ? rows : rows.toReversed()),
    ),
  );

  expect(await server.client.pieces.getStatistics({ title: '序曲' })).toMatchObject({ performanceCount: 10 });
});

test('a withdrawn performance is no longer listed', async () => {
  const competition = await createCompetitionWithRows(server, [{ freePiece: '序曲' }]);

  await reviseCompetition(server, competition, { status: 'draft' });

  expect(await countPerformances({ title: '序曲' })).toBe(0);
});

test('the oldest performance is on the last page', async () => {
  await createCompetitionWithRows(server, [{ freePiece: '序曲' }], { date: '2024-08-10' });
  await createCompetitionWithRows(server, Array(PAGE_SIZE).fill({ freePiece: '序曲' }), { date: '2025-08-10' });
  const { nextCursor } = await server.client.pieces.listPerformances({ title: '序曲' });

  const { items } = await server.client.pieces.listPerformances({ title: '序曲', cursor: nextCursor });

  expect(items).toMatchObject([{ competition: { year: 2024 } }]);
});

test('statistics count the performances and each award', async () => {
  await createCompetitionWithRows(
    server,
    ['gold', 'gold', 'bronze', 'none'].map((award) => ({ freePiece: '序曲', award })),
  );

  expect(await server.client.pieces.getStatistics({ title: '序曲' })).toEqual({
    performanceCount: 4,
    awardCounts: { gold: 2, silver: 0, bronze: 1 },
  });
});

test('indexes a title and composer of the maximum length', async () => {
  const text = String.fromCharCode(...Array.from({ length: MAX_PIECE_TEXT_LENGTH }, (_, index) => 0x3300 + index));
  await createCompetitionWithRows(server, [{ freePiece: text, composer: text }]);

  expect(await countPerformances({ title: text })).toBe(1);
});
