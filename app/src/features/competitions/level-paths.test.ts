import fc from 'fast-check';
import { ASCENDING_LEVELS, buildLevelPaths } from './level-paths';

function buildResult(id, level, { category = 'concours', division = '高校A', date = '2025-08-01', ...fields } = {}) {
  const competition = { level, category, division, date };
  return { id, representative: false, freePiece: null, instrumentation: null, competition, ...fields };
}

function listPathIds(results) {
  return buildLevelPaths(results).map((path) => path.map((result) => result.id));
}

test('an advancing result continues at the next level, whatever the division is called there', () => {
  const results = [
    buildResult('regional', 'regional', { division: '高等学校の部' }),
    buildResult('prefectural', 'prefectural', { representative: true }),
    buildResult('district', 'district', { representative: true }),
  ];

  expect(listPathIds(results)).toEqual([['district', 'prefectural', 'regional']]);
});

test('each category has its own path', () => {
  const results = [buildResult('marching', 'regional', { category: 'marching' }), buildResult('concours', 'district')];

  expect(listPathIds(results)).toEqual([['concours'], ['marching']]);
});

test("a school's second ensemble has its own path", () => {
  const results = [
    buildResult('flutes', 'district', { instrumentation: 'フルート三重奏' }),
    buildResult('brass', 'district', { instrumentation: '金管八重奏', representative: true }),
    buildResult('brass final', 'prefectural', { instrumentation: '金管八重奏' }),
  ];

  expect(listPathIds(results)).toEqual([['brass', 'brass final'], ['flutes']]);
});

test('a qualifying round and a final of one level share a path', () => {
  const results = [
    buildResult('final', 'prefectural', { date: '2025-08-10' }),
    buildResult('qualifier', 'prefectural', { representative: true }),
  ];

  expect(listPathIds(results)).toEqual([['qualifier', 'final']]);
});

test('every result is on exactly one path', () => {
  const values = fc.record({
    level: fc.constantFrom(...ASCENDING_LEVELS),
    division: fc.constantFrom('A', 'B'),
    date: fc.constantFrom('2025-08-01', '2025-08-10'),
    representative: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(values), (rows) => {
      const results = rows.map(({ level, ...fields }, index) => buildResult(index, level, fields));
      expect(listPathIds(results).flat().sort()).toEqual(results.map((result) => result.id).sort());
    }),
    { seed: 1 },
  );
});
