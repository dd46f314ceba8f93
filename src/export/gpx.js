import { XMLBuilder } from 'fast-xml-parser';

import { forEachTrackPage, readRallyGraph, trackRepository } from '../database';
import { formatUtcTimestamp } from './timestamp';

const DOCUMENT_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Kilomark" xmlns="http://www.topografix.com/GPX/1/1">\n';
const COORDINATE_DECIMALS = 7;
const MAX_WAYPOINT_NAME_LENGTH = 60;
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  suppressBooleanAttributes: false,
  format: true,
});

function toXmlText(text) {
  return text?.replace(ILLEGAL_XML_CHARACTERS, '') || undefined;
}

function toPoint({ lat, lon }, t) {
  const longitude = lon.toFixed(COORDINATE_DECIMALS);
  return {
    '@_lat': lat.toFixed(COORDINATE_DECIMALS),
    // The schema's longitude range is [-180, 180).
    '@_lon': Number(longitude) === 180 ? `-${longitude}` : longitude,
    time: formatUtcTimestamp(t),
  };
}

function toWaypoint(pin, type, text, getTypeName) {
  const [firstLine] = (toXmlText(text) ?? '').split('\n');
  const name = [...firstLine].slice(0, MAX_WAYPOINT_NAME_LENGTH).join('');
  return {
    ...toPoint(pin, pin.createdAt),
    name: name || getTypeName(type),
    desc: toXmlText(text),
    type,
  };
}

/** Returns a writer that takes counted points in pages and leaves out one-point segments. */
function createTrackWriter(writeChunk) {
  let segmentIndex = null;
  let isSegmentOpen = false;
  let bufferedPoints = [];

  function flushPoints() {
    if (!isSegmentOpen && bufferedPoints.length < 2) return;
    const trkpt = bufferedPoints.map((point) => toPoint(point, point.t));
    writeChunk((isSegmentOpen ? '' : '<trkseg>\n') + builder.build({ trkpt }));
    isSegmentOpen = true;
    bufferedPoints = [];
  }

  function closeSegment() {
    flushPoints();
    if (isSegmentOpen) writeChunk('</trkseg>\n');
    isSegmentOpen = false;
    bufferedPoints = [];
  }

  function writePage(points) {
    for (const point of points) {
      if (point.segmentIndex !== segmentIndex) closeSegment();
      segmentIndex = point.segmentIndex;
      bufferedPoints.push(point);
    }
    flushPoints();
  }

  return { writePage, closeSegment };
}

/**
 * Writes a rally as GPX 1.1, in chunks.
 *
 * @param {(text: string) => void} writeChunk
 * @param {(type: string) => string} getTypeName Names the waypoint of a pin that has no text.
 */
export async function generateGpx(database, rallyId, writeChunk, getTypeName = (type) => type) {
  const { rally, notes, markers } = await database.read((connection) =>
    readRallyGraph(connection, rallyId),
  );
  const name = toXmlText(rally.name);
  const wpt = [
    ...notes
      .filter(({ lat }) => lat !== null)
      .map((note) => toWaypoint(note, note.type, note.text, getTypeName)),
    ...markers.map((marker) => toWaypoint(marker, 'marker', marker.label, getTypeName)),
  ];
  const metadata = { name, time: formatUtcTimestamp(rally.startedAt) };
  writeChunk(
    `${DOCUMENT_START}${builder.build({ metadata, wpt })}<trk>\n${builder.build({ name })}`,
  );

  const trackWriter = createTrackWriter(writeChunk);
  await forEachTrackPage(
    (afterT) =>
      database.read((connection) => trackRepository.readCountedPage(connection, rallyId, afterT)),
    trackWriter.writePage,
  );
  trackWriter.closeSegment();
  writeChunk('</trk>\n</gpx>\n');
}
