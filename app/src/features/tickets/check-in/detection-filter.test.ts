import fc from 'fast-check';
import { createDetectionFilter } from './detection-filter';

test('of several codes that stay in view, each starts exactly one scan', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.string(), { maxLength: 10 }),
      fc.integer({ min: 100, max: 2500 }),
      (texts, intervalMs) => {
        const shouldStartScan = createDetectionFilter();
        const frameTimes = Array.from({ length: 200 }, (_value, frameIndex) => frameIndex * intervalMs);

        const scannedTexts = frameTimes.flatMap((timeMs) =>
          texts.filter((text) => shouldStartScan({ text, timeMs }, false)),
        );

        expect(scannedTexts).toEqual(texts);
      },
    ),
    { seed: 1 },
  );
});
