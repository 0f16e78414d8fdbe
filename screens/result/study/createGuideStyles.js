import { RADII, SPACING } from '../../../constants/tokens';
import { FONTS, TEXT_STYLES } from '../../../constants/typography';

/** The style sheet of react-native-markdown-display, keyed by its node types. */
export function createGuideStyles(colors) {
  const heading = { flexDirection: 'row', marginTop: SPACING.sm };
  const minorHeading = { ...heading, ...TEXT_STYLES.button };
  const code = { fontFamily: FONTS.mono, fontSize: 14, backgroundColor: colors.control };
  const codeBlock = { ...code, padding: SPACING.md, borderRadius: RADII.badge };
  const listMarker = { minWidth: SPACING.card, paddingRight: SPACING.xs, color: colors.violetText };
  const cell = { flex: 1, padding: SPACING.sm };

  return {
    body: { ...TEXT_STYLES.body, gap: SPACING.sm, color: colors.text },
    heading1: { ...heading, ...TEXT_STYLES.subtitle },
    heading2: { ...heading, ...TEXT_STYLES.header },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    // An empty entry replaces the library's default style.
    paragraph: {},
    link: {},
    strong: { fontFamily: FONTS.semibold },
    // No italic face is bundled: iOS would ignore `fontStyle`, and Android would fall back to Roboto.
    em: { fontFamily: FONTS.medium },
    s: { textDecorationLine: 'line-through' },
    hr: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.border },
    blockquote: {
      padding: SPACING.md,
      borderRadius: RADII.control,
      backgroundColor: colors.violetTint,
    },
    bullet_list: { gap: 6 },
    ordered_list: { gap: 6 },
    list_item: { flexDirection: 'row' },
    bullet_list_icon: { ...listMarker, fontFamily: FONTS.bold },
    ordered_list_icon: { ...listMarker, fontFamily: FONTS.semibold },
    bullet_list_content: { flex: 1, gap: 6 },
    ordered_list_content: { flex: 1, gap: 6 },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: { marginVertical: SPACING.xs },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: { ...cell, fontFamily: FONTS.semibold },
    td: cell,
  };
}
