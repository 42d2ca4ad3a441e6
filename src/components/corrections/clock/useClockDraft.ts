import { useState } from 'react';
import {
  clampClockOffset,
  findDefaultCamera,
  replaceCameraOffset,
  type Camera,
} from '../../../domain/corrections/cameraClock';
import type { Workout } from '../../../domain/types';
import { saveClockOffsets, selectClockOffsets } from '../../../store/clockOffsets';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export interface ClockDraft {
  camera: Camera;
  offsetS: number;
  hasChanges: boolean;
  getOffsetS: (camera: Camera) => number;
  selectCamera: (camera: Camera) => void;
  /** Both change the selected camera's offset. */
  setOffsetS: (offsetS: number) => void;
  stepOffset: (stepS: number) => void;
  saveOffsets: () => Promise<void>;
}

/** The unsaved offsets of `cameras`, which is not empty. */
export function useClockDraft(workout: Workout, cameras: Camera[]): ClockDraft {
  const dispatch = useAppDispatch();
  const savedOffsets = useAppSelector(state => selectClockOffsets(state, workout.id));
  const [cameraKey, setCameraKey] = useState(() => findDefaultCamera(workout, cameras).cameraKey);
  const [draftOffsets, setDraftOffsets] = useState(new Map<string, number>());
  const camera = cameras.find(candidate => candidate.cameraKey === cameraKey) ?? cameras[0];
  const getOffsetS = (target: Camera, drafts = draftOffsets): number =>
    drafts.get(target.cameraKey) ?? target.savedOffsetS;
  const updateOffset = (update: (offsetS: number) => number): void =>
    setDraftOffsets(drafts =>
      new Map(drafts).set(camera.cameraKey, clampClockOffset(update(getOffsetS(camera, drafts)))),
    );
  return {
    camera,
    offsetS: getOffsetS(camera),
    hasChanges: cameras.some(target => getOffsetS(target) !== target.savedOffsetS),
    getOffsetS,
    selectCamera: target => setCameraKey(target.cameraKey),
    setOffsetS: offsetS => updateOffset(() => offsetS),
    stepOffset: stepS => updateOffset(offsetS => offsetS + stepS),
    saveOffsets: () => {
      // Unchanged cameras are included, so that items imported since the last save join them.
      const offsets = cameras.reduce(
        (result, target) => replaceCameraOffset(result, workout.id, target, getOffsetS(target)),
        savedOffsets,
      );
      return dispatch(saveClockOffsets(workout.id, offsets));
    },
  };
}
