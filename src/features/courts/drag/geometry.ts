export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const edgeHeight = 64;
/** Points per millisecond. */
const maxScrollSpeed = 0.9;

export function containsPoint(rect: Rect, { x, y }: Point, margin = 0): boolean {
  return (
    x >= rect.left - margin &&
    x <= rect.right + margin &&
    y >= rect.top - margin &&
    y <= rect.bottom + margin
  );
}

/**
 * Returns the auto-scroll speed for a pointer at `y`; negative scrolls up. Below `viewport` it is 0,
 * because the tray's drop zones are there.
 */
export function computeScrollSpeed(viewport: Rect, y: number): number {
  if (y > viewport.bottom) return 0;
  const topOverlap = Math.min(edgeHeight, Math.max(0, viewport.top + edgeHeight - y));
  const bottomOverlap = Math.max(0, y - (viewport.bottom - edgeHeight));
  return ((bottomOverlap - topOverlap) / edgeHeight) * maxScrollSpeed;
}
