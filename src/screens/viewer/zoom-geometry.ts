export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** How far a picture that was fitted into `frame` may move at `scale` before an edge comes in. */
export function getPanLimits(frame: Size, picture: Size, scale: number): Point {
  'worklet';
  const fittedScale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return {
    x: Math.max(0, (picture.width * fittedScale * scale - frame.width) / 2),
    y: Math.max(0, (picture.height * fittedScale * scale - frame.height) / 2),
  };
}

/** The offset that keeps the pixel under `focus` in place when the scale is multiplied by `factor`. */
export function getZoomedOffset(frame: Size, offset: Point, focus: Point, factor: number): Point {
  'worklet';
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { x: focusX - (focusX - offset.x) * factor, y: focusY - (focusY - offset.y) * factor };
}
