import { readEntitlement, writePlan } from '../../database/entitlement.js';
import { t } from '../../i18n/index.js';
import { noticeShown, screenClosed } from '../shell.js';
import { command, request } from './command.js';
import { resumePlayback } from './listening.js';

/** An unreachable store is no news: the stored entitlement stands until the store answers. */
export const checkPlan = command(async ({ app }) => {
  const before = await readEntitlement(app.db);
  const plan = await app.billing.currentPlan().catch(() => undefined);
  // Android returns to the foreground mid-purchase, and that answer must not undo the purchase.
  const isOutdated = (await readEntitlement(app.db)).source !== before.source;
  if (plan !== undefined && !isOutdated) await writePlan(app.db, plan);
});

/** Resolves to purchased, cancelled, pending or refused. */
export const buyPlan = request(async ({ app, dispatch }, planId) => {
  const outcome = await app.billing.purchase(planId);
  if (outcome === 'purchased') dispatch(welcome('notice.purchased'));
  return outcome;
});

/** Resolves to restored or nothingToRestore. */
export const restorePlan = request(async ({ app, dispatch }) => {
  const plan = await app.billing.restore();
  await writePlan(app.db, plan);
  if (plan) dispatch(welcome('notice.restored'));
  return plan ? 'restored' : 'nothingToRestore';
});

const welcome = (noticeKey) => (dispatch, getState) => {
  const { shell, playback } = getState();
  dispatch(screenClosed('Paywall'));
  dispatch(noticeShown(t(noticeKey)));
  if (shell.screens.Paywall && playback.problem === 'gated') dispatch(resumePlayback());
};
