import { expect, it } from 'vitest';
import { createCaptureTrigger } from '../../../src/domain/grading/captureTrigger';

const FRAME_INTERVAL_MS = 125;

const placeSheet = (x: number) => [
  { x, y: 0 },
  { x: x + 300, y: 0 },
  { x: x + 300, y: 400 },
  { x, y: 400 },
];

/** Each of `positions` is the sheet's x in one frame, or null when it is out of view. */
function playFrames(positions: (number | null)[]) {
  const observeFrame = createCaptureTrigger();
  return positions.map((x, index) =>
    observeFrame(x === null ? null : placeSheet(x), index * FRAME_INTERVAL_MS),
  );
}

const countCaptures = (positions: (number | null)[]) =>
  playFrames(positions).filter(state => state === 'capture').length;

it('captures once the markers have held still, despite a tremor', () => {
  expect(playFrames([0, 4, -3, 5])).toEqual(['steadying', 'steadying', 'steadying', 'capture']);
});

it('does not capture a moving sheet', () => {
  expect(countCaptures([0, 10, 20, 30, 40, 50, 60, 70])).toBe(0);
});

it('does not capture again while the sheet drifts in view', () => {
  expect(countCaptures([0, 0, 0, 0, 30, 30, 30, 30, 30, 30])).toBe(1);
});

it('captures the next sheet at the same position after a hand covered a marker', () => {
  expect(countCaptures([0, 0, 0, 0, null, 0, 0, 0, 0])).toBe(2);
});

it('reports an absence only after the sheet has been out of view for a while', () => {
  const states = playFrames(new Array(14).fill(null));
  expect([states[4], states[13]]).toEqual(['searching', 'absent']);
});

it('ignores which marker is listed first', () => {
  const observeFrame = createCaptureTrigger();
  const [first, ...others] = placeSheet(0);
  observeFrame([first, ...others], 0);
  expect(observeFrame([...others, first], 500)).toBe('capture');
});
