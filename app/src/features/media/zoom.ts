export const MAX_SCALE = 6;

interface Size {
  width: number;
  height: number;
}

/** A scale around the centre of the viewport, then a translation in points. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content, but never so far that its edge enters the viewport. */
export function panZoom({ scale, x, y }: Zoom, change: { x: number; y: number }, viewport: Size): Zoom {
  'worklet';
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x + change.x)),
    y: Math.min(maxY, Math.max(-maxY, y + change.y)),
  };
}

/** Multiplies the scale by `factor`. The content at `focus`, measured from the viewport's top left, stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (viewport.width / 2 + zoom.x - focus.x) * growth,
    y: (viewport.height / 2 + zoom.y - focus.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, change, viewport);
}
