import { postToHost } from './host';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 250;

interface Point {
  x: number;
  y: number;
}

/** Zooms by widening `content`. The browser's own zoom would only magnify the drawn pixels. */
export function enableZoom(
  scroller: HTMLElement,
  content: HTMLElement,
  onZoomEnd: () => void,
): void {
  let zoom = 1;
  let pinchDistance: number | null = null;
  let tapTimer: number | null = null;

  function setZoom(requestedZoom: number, focus: Point) {
    const before = content.getBoundingClientRect();
    zoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
    content.style.width = `${zoom * 100}%`;
    const after = content.getBoundingClientRect();
    scroller.scrollBy(
      after.left + ((focus.x - before.left) * after.width) / before.width - focus.x,
      after.top + ((focus.y - before.top) * after.height) / before.height - focus.y,
    );
  }

  function handleTouchMove(event: TouchEvent) {
    const [first, second] = Array.from(event.touches);
    if (!first || !second) return;
    event.preventDefault();
    const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    const focus = {
      x: (first.clientX + second.clientX) / 2,
      y: (first.clientY + second.clientY) / 2,
    };
    if (pinchDistance) setZoom((zoom * distance) / pinchDistance, focus);
    pinchDistance = distance;
  }

  function endPinch() {
    if (pinchDistance !== null) onZoomEnd();
    pinchDistance = null;
  }

  function handleTap(event: MouseEvent) {
    if (tapTimer === null) {
      tapTimer = window.setTimeout(() => {
        tapTimer = null;
        postToHost({ type: 'tapped' });
      }, DOUBLE_TAP_INTERVAL_MS);
      return;
    }
    clearTimeout(tapTimer);
    tapTimer = null;
    setZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event);
    onZoomEnd();
  }

  scroller.addEventListener('touchmove', handleTouchMove, { passive: false });
  scroller.addEventListener('touchend', endPinch);
  scroller.addEventListener('touchcancel', endPinch);
  // No touchend arrives if the page under the fingers was redrawn during the last pinch.
  scroller.addEventListener('touchstart', endPinch, { passive: true });
  scroller.addEventListener('click', handleTap);
}
