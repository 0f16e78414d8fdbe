import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import { getScanSearchText } from '../../utils/results/describeScan';
import { createExcerpt } from '../../utils/search/createExcerpt';
import { foldText } from '../../utils/search/foldText';

/** Shows where `scan` holds one of `words`, unless its title already shows them all. */
export function SearchExcerpt({ scan, words }) {
  const { colors } = useTheme();
  const foldedTitle = foldText(scan.title);
  const hiddenWords = words.filter((word) => !foldedTitle.includes(word));
  const excerpt = hiddenWords.length > 0 && createExcerpt(getScanSearchText(scan), hiddenWords);
  if (!excerpt) {
    return null;
  }
  return (
    <AppText variant="footnote" numberOfLines={2}>
      {excerpt.before}
      <AppText variant="section" color="accentText" style={{ backgroundColor: colors.accentTint }}>
        {excerpt.match}
      </AppText>
      {excerpt.after}
    </AppText>
  );
}
