import { clampZoom, INITIAL_ZOOM, scaleZoom, toggleZoom } from './zoom';

const viewport = { width: 400, height: 800 };
const layout = { viewport, photo: { width: 1600, height: 1200 } };
const CENTRE = { x: 200, y: 400 };

test('scaling keeps the focal point fixed', () => {
  expect(scaleZoom(INITIAL_ZOOM, 3, { x: 300, y: 450 }, viewport)).toEqual({
    scale: 3,
    x: -200,
    y: -100,
  });
});

test('scaling stops at 5', () => {
  expect(scaleZoom(INITIAL_ZOOM, 40, CENTRE, viewport).scale).toBe(5);
});

test('a photo that was pinched smaller returns to its fitted size', () => {
  expect(clampZoom({ scale: 0.5, x: 30, y: -20 }, layout)).toEqual(INITIAL_ZOOM);
});

test('a zoomed photo cannot be dragged past its edge', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, layout).x).toBe(200);
});

test('a zoomed photo stays centred on an axis where it fits', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, layout).y).toBe(0);
});

test('toggling a fitted photo zooms in', () => {
  expect(toggleZoom(INITIAL_ZOOM, CENTRE, layout)).toEqual({ scale: 2.5, x: 0, y: 0 });
});

test('toggling a zoomed photo fits it again', () => {
  expect(toggleZoom({ scale: 1.2, x: 10, y: 0 }, CENTRE, layout)).toEqual(INITIAL_ZOOM);
});
