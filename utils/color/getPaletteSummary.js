export function getPaletteSummary({ colors }, t) {
  return colors.length === 0
    ? t('color.palettes.noColors')
    : t('color.palettes.colorCount', { count: colors.length });
}
