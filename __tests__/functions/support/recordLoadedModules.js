import { appendFileSync } from 'node:fs';

/** A hook for `register` of node:module. It appends each module's URL to MODULE_LOG_PATH. */
export function load(url, context, nextLoad) {
  appendFileSync(process.env.MODULE_LOG_PATH, `${url}\n`);
  return nextLoad(url, context);
}
