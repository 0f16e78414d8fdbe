import { getQueryParameter } from '../../links/urlComponents.js';

const NUMBER = String.raw`\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*`;
/** Latitude, longitude, optional altitude, optional RFC 5870 parameters, optional query. */
const GEO_PATTERN = new RegExp(
  String.raw`^geo:${NUMBER},${NUMBER}(?:,(?:${NUMBER})?)?(?:;[^?]*)?(?:\?(.*))?$`,
  'i',
);

export function parseGeo(text) {
  const match = GEO_PATTERN.exec(text.trim().replace(/^geo:\?(?=q=.)/i, 'geo:0,0?'));
  if (!match) {
    return null;
  }
  const [, latitudeText, longitudeText, , queryString = ''] = match;
  const latitude = Number(latitudeText);
  const longitude = Number(longitudeText);
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    return null;
  }
  const query = getQueryParameter(queryString.replace(/\+/g, ' '), 'q') || null;
  // By convention, `geo:0,0?q=…` is a search without a position.
  const isSearchOnly = query !== null && latitude === 0 && longitude === 0;
  return {
    contentType: 'text',
    subtype: 'geo',
    coordinates: isSearchOnly ? null : `${latitudeText},${longitudeText}`.replace(/\+/g, ''),
    query,
  };
}
