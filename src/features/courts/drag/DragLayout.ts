import type { BoardLocation } from '../board';
import { computeScrollSpeed, containsPoint, type Point, type Rect } from './geometry';

const hitMargin = 6;
/** A drag from the tray crosses the bottom edge, which must not scroll its target away. */
const scrollDelayMs = 300;

interface MeasurableView {
  getBoundingClientRect: () => Rect;
}

interface ScrollViewport {
  view: MeasurableView;
  scrollBy: (distance: number) => void;
}

/**
 * The mounted views that a drag interacts with. They are measured on demand, because the court list
 * scrolls and recycles its rows during a drag. Points are relative to the root view.
 */
export class DragLayout {
  private readonly dropZones = new Map<MeasurableView, BoardLocation>();
  private viewport: ScrollViewport | null = null;
  private timeNearEdgeMs = 0;

  /** Returns the function that unregisters `view`. */
  registerDropZone(view: MeasurableView, location: BoardLocation): () => void {
    this.dropZones.set(view, location);
    return () => this.dropZones.delete(view);
  }

  setViewport(viewport: ScrollViewport | null): void {
    this.viewport = viewport;
  }

  findLocation(point: Point): BoardLocation | null {
    const isInViewport =
      this.viewport !== null && containsPoint(this.viewport.view.getBoundingClientRect(), point);
    for (const [view, location] of this.dropZones) {
      // A slot that is scrolled out of view still has a rectangle, under the tray or the header.
      if (location.type === 'slot' && !isInViewport) continue;
      if (containsPoint(view.getBoundingClientRect(), point, hitMargin)) return location;
    }
    return null;
  }

  scrollNearEdge({ y }: Point, elapsedMs: number): void {
    if (!this.viewport) return;
    const speed = computeScrollSpeed(this.viewport.view.getBoundingClientRect(), y);
    this.timeNearEdgeMs = speed === 0 ? 0 : this.timeNearEdgeMs + elapsedMs;
    if (this.timeNearEdgeMs >= scrollDelayMs) this.viewport.scrollBy(speed * elapsedMs);
  }
}
