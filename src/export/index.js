import { generateGpx } from './gpx';
import { generateJson } from './json';

export { getExportFileName } from './fileName';
export { generateGpx, generateJson };

/** Keyed by file extension. */
export const EXPORT_FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', generate: generateGpx },
  json: { mimeType: 'application/json', generate: generateJson },
};
