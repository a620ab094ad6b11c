import { readEntitlement, writePlan } from '../../database/entitlement.js';
import { t } from '../../i18n/index.js';
import { syncPlan } from '../../jobs/plan.js';
import { isUnlimited } from '../../rules/freeGate.js';
import { lookups } from '../lookups.js';
import { noticeShown, shellChanged } from '../shell.js';
import { command, request } from './command.js';
import { resumePlayback } from './listening.js';

// Whatever said that the store can't be reached is out of date.
const storeAnswered = () => (dispatch) => {
  dispatch(shellChanged({ isStoreReachable: true }));
  dispatch(lookups.util.invalidateTags(['plans']));
};

export const checkPlan = command(async ({ app, navigation, dispatch }) => {
  if (!(await syncPlan(app))) return;
  const hasPlan = isUnlimited(await readEntitlement(app.db), app.clock.now());
  if (hasPlan && navigation.isOpen('Paywall')) dispatch(welcome('notice.purchased'));
  dispatch(storeAnswered());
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
  dispatch(storeAnswered());
  if (plan) dispatch(welcome('notice.restored'));
  return plan ? 'restored' : 'nothingToRestore';
});

export const manageSubscription = command(({ app }, planId) => app.billing.manage(planId));

/** Stores a plan that the store has granted, such as a purchase that was waiting for approval. */
export const grantPlan = request(async ({ app, navigation, dispatch }, plan) => {
  await writePlan(app.db, plan);
  dispatch(storeAnswered());
  if (navigation.isOpen('Paywall')) dispatch(welcome('notice.purchased'));
});

const welcome = command(({ navigation, dispatch }, noticeKey) => {
  const wasStopped = navigation.paramsOf('Paywall')?.hasStoppedPlay;
  navigation.close('Paywall');
  dispatch(noticeShown(t(noticeKey)));
  if (wasStopped) dispatch(resumePlayback());
});
