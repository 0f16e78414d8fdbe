const FALLBACK_BASE_NAME = 'Kenlet';
/** 60 code points of 4 bytes each stay below the 255-byte limit of both platforms. */
const MAX_BASE_NAME_CODE_POINTS = 60;
/** expo-file-system leaves square brackets unescaped, and Android's `URI.create` throws on them. */
const UNSAFE_CHARACTERS = /[\\/*?"<>|%#[\]\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Turns a title, which can hold scanned text, into a file name that is valid on any system. */
export function createFileName(title, extension) {
  const safeTitle = title.replace(/:/g, '.').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
