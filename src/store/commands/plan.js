import { writePlan } from '../../database/entitlement.js';
import { t } from '../../i18n/index.js';
import { syncPlan } from '../../jobs/plan.js';
import { noticeShown, screenClosed } from '../shell.js';
import { command, request } from './command.js';
import { resumePlayback } from './listening.js';

export const checkPlan = command(({ app }) => syncPlan(app));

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
