import { createApi } from '@reduxjs/toolkit/query/react';

import {
  markerRepository,
  noteRepository,
  rallyRepository,
  readRallyDetail,
  regularityRepository,
} from '../database';
import { selectLastFix } from './tripSlice';

async function toQueryResult(promise) {
  try {
    return { data: await promise };
  } catch (error) {
    return { error: { message: error.message } };
  }
}

function defineRead(builder, read, tag) {
  return builder.query({
    queryFn: (argument, { extra }) =>
      toQueryResult(extra.database.read((connection) => read(connection, argument))),
    providesTags: [tag],
  });
}

/** Cached reads. A thunk that writes invalidates the tags that it affects. */
export const queries = createApi({
  reducerPath: 'queries',
  tagTypes: ['Rallies', 'Notes', 'Markers', 'Tests'],
  keepUnusedDataFor: 0,
  endpoints: (builder) => ({
    rallyList: defineRead(builder, rallyRepository.readRallyList, 'Rallies'),
    rallyDetail: defineRead(builder, readRallyDetail, 'Rallies'),
    storageSummary: defineRead(builder, rallyRepository.readStorageSummary, 'Rallies'),
    notes: defineRead(builder, noteRepository.readNotes, 'Notes'),
    markers: defineRead(builder, markerRepository.readMarkers, 'Markers'),
    copyableTests: defineRead(builder, regularityRepository.readCopyableTests, 'Tests'),
    placeSearch: builder.query({
      // The argument also holds `isOffline`, so that a change of connection repeats the search.
      queryFn: ({ query }, { extra, getState }) =>
        toQueryResult(extra.placeSearch.searchPlaces(query, selectLastFix(getState()))),
    }),
    placesInRegion: builder.query({
      queryFn: (region, { extra }) => toQueryResult(extra.placeSearch.listPlacesInRegion(region)),
    }),
  }),
});

export const { invalidateTags } = queries.util;

/** Awaits `write` in one transaction, then refreshes the reads of `tag`. Rejects if it fails. */
export function writeAndInvalidate(tag, write) {
  return async (dispatch, _, { database }) => {
    await database.write(write);
    dispatch(invalidateTags([tag]));
  };
}

export const {
  useCopyableTestsQuery,
  useMarkersQuery,
  useNotesQuery,
  usePlaceSearchQuery,
  usePlacesInRegionQuery,
  useRallyDetailQuery,
  useRallyListQuery,
  useStorageSummaryQuery,
} = queries;
