import { createQueryString } from './urlComponents.js';

export function createAmazonSearchUrl(query) {
  return `https://www.amazon.com/s${createQueryString({ k: query.trim() })}`;
}
