import AppText from './AppText.js';

/** A line of text with what a search found in it marked. */
export default function FoundLine({ line: { before, match, after } }) {
  return (
    <AppText variant="detail" tone="secondary">
      {before}
      <AppText variant="label">{match}</AppText>
      {after}
    </AppText>
  );
}
