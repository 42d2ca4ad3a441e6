import type { RouteTrack } from './track';

/** Smaller changes of altitude are sensor noise. */
const CLIMB_THRESHOLD_M = 3;

/** Total ascent, or null when no point has an altitude. */
export function computeClimbM({ pointCount, altitudesM }: RouteTrack): number | null {
  const firstIndex = altitudesM.findIndex(altM => !Number.isNaN(altM));
  if (firstIndex === -1) {
    return null;
  }
  let climbM = 0;
  let referenceM = altitudesM[firstIndex];
  for (let index = firstIndex + 1; index < pointCount; index++) {
    const changeM = altitudesM[index] - referenceM;
    if (changeM >= CLIMB_THRESHOLD_M || changeM <= -CLIMB_THRESHOLD_M) {
      climbM += Math.max(changeM, 0);
      referenceM = altitudesM[index];
    }
  }
  return climbM;
}
