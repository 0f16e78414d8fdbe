import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BadgeRow } from '../../../components/Badge';
import { SPACING } from '../../../constants/tokens';
import { joinLines } from '../../../utils/text/joinText';
import { ResultTitle } from '../ResultTitle';

/** `children` are Badges. A renamed scan shows the recognized name below its title. */
export function ResultHeading({ scan, subtitle, summary, children }) {
  const { label } = scan.result;
  const isRenamed = scan.hasCustomTitle && label !== scan.title;
  const subtitleText = joinLines([isRenamed && label, subtitle]);

  return (
    <ResultTitle scan={scan}>
      {subtitleText !== '' && (
        <AppText selectable color="secondaryText" style={styles.subtitle}>
          {subtitleText}
        </AppText>
      )}
      {children && <BadgeRow>{children}</BadgeRow>}
      {Boolean(summary) && (
        <AppText selectable color="secondaryText">
          {summary}
        </AppText>
      )}
    </ResultTitle>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.xs },
});
