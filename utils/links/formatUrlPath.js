/** Excludes control and format characters, wide spaces, and symbols such as `∕`, `。` and `🔒`. */
const READABLE_TEXT_PATTERN = /^[ -~‘’\p{L}\p{M}\p{N}\p{Pd}]*$/u;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/u;
/** A combining mark can cover the slash at which the host ends. */
const COVERED_SLASH_PATTERN = /\/\p{M}/u;
/** A right-to-left letter can move the path in front of a numeric host. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

function isSafeToDisplay(text) {
  return (
    READABLE_TEXT_PATTERN.test(text) &&
    !INVISIBLE_CHARACTER_PATTERN.test(text) &&
    !COVERED_SLASH_PATTERN.test(text) &&
    !RIGHT_TO_LEFT_PATTERN.test(text)
  );
}

/**
 * Decodes `pathname` for display, except for URL delimiters such as `%2F`. Returns it unchanged if
 * a decoded character could hide, reorder or imitate the host.
 */
export function formatUrlPath(pathname) {
  try {
    const decodedPath = decodeURI(pathname);
    return isSafeToDisplay(decodedPath) ? decodedPath : pathname;
  } catch {
    // decodeURI throws for a stray percent sign and for invalid UTF-8.
    return pathname;
  }
}
