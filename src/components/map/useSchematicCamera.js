import { useState } from 'react';

import { createProjection, createViewport, fitCamera } from '../../route';

/**
 * Holds the camera of the schematic map. A region stays fitted to the frame, whatever its size,
 * until the user or a position target moves the camera.
 */
export function useSchematicCamera(initialRegion, target, frame) {
  const [view, setView] = useState(() => ({
    projection: createProjection(initialRegion),
    region: initialRegion,
    camera: null,
    target: null,
  }));
  const getCamera = (current) =>
    current.camera ?? fitCamera(current.region, current.projection, frame);

  if (target && target !== view.target) {
    setView(
      target.latDelta
        ? { projection: createProjection(target), region: target, camera: null, target }
        : { ...view, camera: { ...getCamera(view), ...view.projection.project(target) }, target },
    );
  }

  return {
    projection: view.projection,
    viewport: createViewport(getCamera(view), view.projection, frame),
    moveCamera: (update) =>
      setView((current) => ({ ...current, camera: update(getCamera(current)) })),
  };
}
