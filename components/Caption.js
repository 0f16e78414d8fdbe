import { AppText } from './AppText';

/** A count or a source beside a title. */
export function Caption({ text, color = 'secondaryText' }) {
  return (
    <AppText variant="footnote" color={color}>
      {text}
    </AppText>
  );
}
