const IDENTIFIER_PATTERN = /^[\w$.#<>?]+$/;
const BUNDLE_NAME_PATTERN = /^app:\/\/\/[\w.]+bundle$/;

function keepIfMatching(value, pattern) {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

function sanitizeFrame(frame) {
  return {
    filename: keepIfMatching(frame.filename, BUNDLE_NAME_PATTERN),
    function: keepIfMatching(frame.function, IDENTIFIER_PATTERN),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

/** Omits `value`: an exception message can hold a file path, an address or scanned text. */
function sanitizeException({ type, mechanism, stacktrace }) {
  // The stack parser also turns lines of a multi-line message into frames, without a position.
  const frames = (stacktrace?.frames ?? []).filter((frame) => Number.isInteger(frame.lineno));
  return {
    type: keepIfMatching(type, IDENTIFIER_PATTERN) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: frames.map(sanitizeFrame) },
  };
}

/** Rebuilds a Sentry event from an allowlist of fields that cannot hold user content. */
export function sanitizeCrashEvent(event) {
  const errorCode = event.tags?.errorCode;
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version } },
    message: errorCode,
    tags: { errorCode },
    exception: event.exception && { values: event.exception.values.map(sanitizeException) },
  };
}
