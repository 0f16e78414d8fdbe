import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { revealUnprintable } from '../../../utils/text/unprintableCharacters';

const MAX_LINE_COUNT = 6;
/** A value of at most this length fits MAX_LINE_COUNT lines on a small phone. */
const MAX_COMPLETE_CHARACTERS = 80;
const BEFORE_HOST_PATTERN = /^https?:\/\/(?:[^/@]*@)?/;

/** Whether the headline already shows all of `rawValue`. */
export function isRawValueInHeadline(rawValue, { payload, title }) {
  const headline = payload.url ?? title;
  return headline === rawValue && rawValue.length <= MAX_COMPLETE_CHARACTERS;
}

/** Emphasizes the host, so that text before or after it cannot pass for it. */
function LinkHeadline({ url, hostname }) {
  const [prefix] = BEFORE_HOST_PATTERN.exec(url);
  return (
    <AppText variant="mono" color="secondaryText" numberOfLines={MAX_LINE_COUNT} selectable>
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
  if (kind === 'url') {
    return <LinkHeadline url={payload.url} hostname={payload.hostname} />;
  }
  if (kind === 'plain') {
    return (
      <AppText variant="mono" numberOfLines={MAX_LINE_COUNT} selectable>
        {revealUnprintable(rawValue)}
      </AppText>
    );
  }
  return (
    <AppText role="heading" variant="title" selectable>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  host: { fontWeight: '700' },
});
