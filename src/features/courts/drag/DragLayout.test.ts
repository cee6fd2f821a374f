import type { BoardLocation } from '../board';
import { DragLayout } from './DragLayout';

const slot: BoardLocation = { type: 'slot', courtNumber: 1, slotIndex: 0 };
const offCourt: BoardLocation = { type: 'tray', memberId: null };

function buildView(top: number, bottom: number) {
  return { getBoundingClientRect: () => ({ left: 0, right: 100, top, bottom }) };
}

/** The viewport spans y = 100 to 500. */
function createLayout(scrollBy: (distance: number) => void = jest.fn()) {
  const layout = new DragLayout();
  layout.setViewport({ view: buildView(100, 500), scrollBy });
  return layout;
}

test('finds the slot under a point', () => {
  const layout = createLayout();
  layout.registerDropZone(buildView(200, 240), slot);

  expect(layout.findLocation({ x: 50, y: 220 })).toBe(slot);
});

test('skips a slot that is scrolled under the tray', () => {
  const layout = createLayout();
  layout.registerDropZone(buildView(520, 560), slot);
  layout.registerDropZone(buildView(520, 560), offCourt);

  expect(layout.findLocation({ x: 50, y: 540 })).toBe(offCourt);
});

test('skips an unregistered drop zone', () => {
  const layout = createLayout();
  const unregisterDropZone = layout.registerDropZone(buildView(200, 240), slot);

  unregisterDropZone();

  expect(layout.findLocation({ x: 50, y: 220 })).toBeNull();
});

test.each([
  { y: 50, expectedDirection: -1 },
  { y: 110, expectedDirection: -1 },
  { y: 300, expectedDirection: 0 },
  { y: 490, expectedDirection: 1 },
  { y: 540, expectedDirection: 0 },
])('scrolls in direction $expectedDirection at y = $y', ({ y, expectedDirection }) => {
  let offset = 0;
  const layout = createLayout((distance) => (offset += distance));

  layout.scrollNearEdge({ x: 50, y }, 500);

  expect(Math.sign(offset)).toBe(expectedDirection);
});

test('does not scroll for a pointer that only crosses an edge', () => {
  const scrollBy = jest.fn();
  const layout = createLayout(scrollBy);

  for (const y of [540, 490, 450, 400, 350]) layout.scrollNearEdge({ x: 50, y }, 100);

  expect(scrollBy).not.toHaveBeenCalled();
});
