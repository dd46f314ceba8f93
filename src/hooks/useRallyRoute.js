import { useEffect, useState } from 'react';

import { trackRepository } from '../database';
import { createRouteLoader } from '../route';
import { useServices } from '../services';

/** Loads a rally's route in pages, and follows the recorder while it holds that rally. */
export function useRallyRoute(rallyId) {
  const { database, recorder } = useServices();
  const [route, setRoute] = useState({ chunks: [], status: 'loading' });

  useEffect(() => {
    const isRecorded = () => recorder.getState()?.rally.id === rallyId;
    const readPage = (afterT) =>
      isRecorded()
        ? recorder.readTrackPage(afterT)
        : database.read((connection) =>
            trackRepository.readCountedPage(connection, rallyId, afterT),
          );
    const loader = createRouteLoader(readPage, setRoute);
    loader.loadPoints();
    if (isRecorded()) recorder.events.on('track', loader.loadPoints);
    return () => {
      recorder.events.off('track', loader.loadPoints);
      loader.cancel();
    };
  }, [database, recorder, rallyId]);

  return route;
}
