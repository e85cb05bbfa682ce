import { sumBy } from '../common/collections';
import type { Point } from '../sheet/layout';

export const PREVIEW_FRAMES_PER_SECOND = 8;

const STEADY_DURATION_MS = 350;
/** After this long with no markers, the next sheet in view is a new showing, even of the same paper. */
const ABSENCE_DURATION_MS = 1500;
/** Movement in fractions of the sheet's diagonal: a hand's tremor, and a clearly new position. */
const MAX_STEADY_MOVEMENT = 0.025;
const MIN_RETRIGGER_MOVEMENT = 0.12;

/** `capture` is returned once for each steady position, and `captured` for as long as it is kept. */
export type TriggerState = 'absent' | 'searching' | 'steadying' | 'capture' | 'captured';

interface Pose extends Point {
  diagonal: number;
}

/** Does not depend on which marker comes first. */
function measurePose(markers: readonly Point[]): Pose {
  const x = sumBy(markers, marker => marker.x) / markers.length;
  const y = sumBy(markers, marker => marker.y) / markers.length;
  const meanRadius =
    sumBy(markers, marker => Math.hypot(marker.x - x, marker.y - y)) / markers.length;
  return { x, y, diagonal: 2 * meanRadius };
}

function measureMovement(from: Pose, to: Pose): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.diagonal - from.diagonal) / from.diagonal;
}

/** Returns a function that takes each preview frame's markers and says when to capture a still. */
export function createCaptureTrigger() {
  let anchor: { pose: Pose; since: number; isCaptured: boolean } | null = null;
  let lostAt: number | null = null;

  return (markers: readonly Point[] | null, now: number): TriggerState => {
    if (!markers) {
      anchor = null;
      lostAt ??= now;
      return now - lostAt >= ABSENCE_DURATION_MS ? 'absent' : 'searching';
    }
    lostAt = null;
    const pose = measurePose(markers);
    const maxMovement = anchor?.isCaptured ? MIN_RETRIGGER_MOVEMENT : MAX_STEADY_MOVEMENT;
    if (!anchor || measureMovement(anchor.pose, pose) > maxMovement) {
      anchor = { pose, since: now, isCaptured: false };
    }
    if (anchor.isCaptured) return 'captured';
    anchor.isCaptured = now - anchor.since >= STEADY_DURATION_MS;
    return anchor.isCaptured ? 'capture' : 'steadying';
  };
}
