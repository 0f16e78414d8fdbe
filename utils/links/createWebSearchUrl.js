import { createQueryString } from './urlComponents.js';

/** Keeps the URL within the length that search engines accept. */
const MAX_QUERY_CHARACTERS = 500;

export function createWebSearchUrl(query) {
  const shortQuery = [...query.trim()].slice(0, MAX_QUERY_CHARACTERS).join('');
  return `https://www.google.com/search${createQueryString({ q: shortQuery })}`;
}
