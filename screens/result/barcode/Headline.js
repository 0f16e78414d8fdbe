import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { revealUnprintable } from '../../../utils/text/unprintableCharacters';

const MAX_LINE_COUNT = 6;
/** A value of at most this length is shown whole, and a longer one on MAX_LINE_COUNT lines. */
const MAX_COMPLETE_CHARACTERS = 80;
const BEFORE_HOST_PATTERN = /^https?:\/\/(?:[^/@]*@)?/;

/** Whether the headline already shows all of `rawValue`. */
export function isRawValueInHeadline(rawValue, { payload, title }) {
  const headline = payload.url ?? title;
  return headline === rawValue && rawValue.length <= MAX_COMPLETE_CHARACTERS;
}

/** Emphasizes the host, so that text before or after it cannot pass for it. */
function LinkHeadline({ url, hostname, numberOfLines }) {
  const [prefix] = BEFORE_HOST_PATTERN.exec(url);
  return (
    <AppText variant="mono" color="secondaryText" numberOfLines={numberOfLines} selectable>
      {prefix}
      <AppText variant="mono" style={styles.host}>
        {hostname}
      </AppText>
      {url.slice(prefix.length + hostname.length)}
    </AppText>
  );
}

export function Headline({ rawValue, description }) {
  const { kind, payload, title } = description;
  const isLargeType = useIsLargeType();
  const numberOfLines = rawValue.length > MAX_COMPLETE_CHARACTERS ? MAX_LINE_COUNT : undefined;

  if (kind === 'url') {
    return (
      <LinkHeadline url={payload.url} hostname={payload.hostname} numberOfLines={numberOfLines} />
    );
  }
  if (kind === 'plain') {
    return (
      <AppText variant="mono" numberOfLines={numberOfLines} selectable>
        {revealUnprintable(rawValue)}
      </AppText>
    );
  }
  // Under large type, `header` keeps a 13-digit product number on one line at 390 points.
  return (
    <AppText role="heading" variant={isLargeType ? 'header' : 'title'} selectable>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  host: { fontWeight: '700' },
});
