import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkersQuery, useNotesQuery } from '../redux';

/** Returns a map pin for each note with a position and each marker, oldest first. */
export function useRallyPins(rallyId) {
  const { t } = useTranslation();
  const { data: notes } = useNotesQuery(rallyId);
  const { data: markers } = useMarkersQuery(rallyId);

  return useMemo(() => {
    function toPin(record, kind, text) {
      const label = [t(`pinTypes.${kind}`), text].filter(Boolean).join(': ');
      return { key: record.id, kind, lat: record.lat, lon: record.lon, label, record };
    }

    return [
      ...(notes ?? []).map((note) => toPin(note, note.type, note.text)),
      ...(markers ?? []).map((marker) => toPin(marker, 'marker', marker.label)),
    ]
      .filter(({ lat }) => lat !== null)
      .sort((a, b) => a.record.createdAt - b.record.createdAt);
  }, [notes, markers, t]);
}
