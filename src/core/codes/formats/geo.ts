import type { GeoPayload } from '../codePayload';
import { getQueryParameter, splitOnce } from './uri';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

/** Captures the latitude and longitude. An altitude and parameters may follow. */
const COORDINATES = /^\s*([+-]?\d+(?:\.\d+)?),\s*([+-]?\d+(?:\.\d+)?)(?:,\s*[+-]?[\d.]+)?(?:;.*)?$/;

/** Android's form of a labelled point: `geo:0,0?q=latitude,longitude(label)`. */
const LABELLED_POINT = /^([^(]*?)\s*(?:\((.*)\))?$/;

function createGeoPayload(coordinates: string, query: string | null): GeoPayload | null {
  const match = COORDINATES.exec(coordinates);
  if (match === null) return null;
  const latitude = Number(match[1]);
  const longitude = Number(match[2]);
  if (Math.abs(latitude) > MAX_LATITUDE || Math.abs(longitude) > MAX_LONGITUDE) return null;
  return { payloadType: 'other', subtype: 'geo', latitude, longitude, query };
}

/** Parses the part of a code after `geo:`. */
export function parseGeo(body: string): GeoPayload | null {
  const [coordinates, parameters] = splitOnce(body.trim(), '?');
  const query = getQueryParameter(parameters.replace(/\+/g, ' '), 'q');
  const [, queryCoordinates = '', label] = LABELLED_POINT.exec(query ?? '') ?? [];
  return createGeoPayload(queryCoordinates, label || null) ?? createGeoPayload(coordinates, query);
}
