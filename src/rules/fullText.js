import { Outcome, RETRYABLE_OUTCOMES } from '../config/outcomes.js';

/** Outcomes that leave an item with the text of its page or file. */
export const READ_OUTCOMES = [Outcome.OK, Outcome.CUT_SHORT, Outcome.NON_ENGLISH];

/** True until the page has been tried, and after a failure that may pass. */
export const needsFetch = ({ url, outcome }) =>
  url !== null && RETRYABLE_OUTCOMES.includes(outcome);

/** Whether the text is only the opening of a post, as its feed gave it. */
export const isSummary = ({ isIncomplete, outcome }) =>
  isIncomplete && !READ_OUTCOMES.includes(outcome);

/** Why an item can't be read aloud as it stands, or null if it can. */
export function obstacleOf({ outcome, wordCount }) {
  if (wordCount > 0) return outcome === Outcome.NON_ENGLISH ? outcome : null;
  return outcome === Outcome.PENDING ? Outcome.NO_CONNECTION : outcome;
}
