import { getPanLimits, getZoomedOffset } from './zoom-geometry';

const FRAME = { width: 400, height: 800 };

it('lets a zoomed picture move only along the axis where it exceeds the frame', () => {
  expect(getPanLimits(FRAME, { width: 4000, height: 3000 }, 2)).toEqual({ x: 200, y: 0 });
});

it('keeps the focused pixel in place while zooming', () => {
  const rightEdge = { x: 400, y: 400 };

  expect(getZoomedOffset(FRAME, { x: 0, y: 0 }, rightEdge, 2)).toEqual({ x: -200, y: 0 });
});
