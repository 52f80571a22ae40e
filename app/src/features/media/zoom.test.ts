import fc from 'fast-check';
import { MAX_SCALE, NO_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

test('zooming keeps the content under the fingers in place', () => {
  // The focus is 100 pt left of the centre and 200 pt above it.
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: 200 }, VIEWPORT)).toEqual({ scale: 2, x: 100, y: 200 });
});

test('dragging stops at the edge of the content', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -400 });
});

test('any series of pinches keeps the scale between 1 and MAX_SCALE', () => {
  const factors = fc.array(fc.double({ min: 0.1, max: 10, noNaN: true }));

  const property = fc.property(factors, (values) => {
    const { scale } = values.reduce((zoom, factor) => scaleZoom(zoom, factor, { x: 0, y: 0 }, VIEWPORT), NO_ZOOM);
    return scale >= 1 && scale <= MAX_SCALE;
  });

  fc.assert(property, { seed: 1 });
});
