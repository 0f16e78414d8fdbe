const FIELD_KEY_PATTERN = /^\s*[a-z][\w-]*:/i;

/** Splits `text` at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text, separator) {
  const parts = [''];
  for (const token of text.match(/\\[^]|[^]/g) ?? []) {
    if (token === separator) {
      parts.push('');
    } else {
      parts[parts.length - 1] += token;
    }
  }
  return parts;
}

export function removeEscapes(text) {
  return text.replace(/\\([^])/g, '$1');
}

/** Many generators do not escape `;`, so a part without a key continues the field before it. */
function splitFields(text) {
  const fields = [];
  for (const part of splitUnescaped(text, ';')) {
    const isContinuation = fields.length > 0 && part.trim() !== '' && !FIELD_KEY_PATTERN.test(part);
    fields.push(isContinuation ? `${fields.pop()};${part}` : part.trimStart());
  }
  return fields;
}

/**
 * Reads `PREFIX:KEY:value;KEY:value;;`, the syntax of WIFI, MECARD, BIZCARD, MEBKM and MATMSG.
 * Returns null if `text` does not start with `prefix`. The getters omit empty values.
 */
export function readEscapedFields(text, prefix) {
  if (text.slice(0, prefix.length).toUpperCase() !== prefix) {
    return null;
  }
  const fields = splitFields(text.slice(prefix.length));

  function getEscapedValues(key) {
    return fields
      .filter((field) => field.toUpperCase().startsWith(`${key}:`))
      .map((field) => field.slice(key.length + 1))
      .filter(Boolean);
  }

  function getValues(key) {
    return getEscapedValues(key)
      .map((value) => removeEscapes(value).trim())
      .filter(Boolean);
  }

  return { getEscapedValues, getValues, getValue: (key) => getValues(key)[0] ?? null };
}
