import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import { SECOND } from '../config/time.js';
import { AppError } from '../i18n/AppError.js';
import { ANDROID_PACKAGE } from './androidPackage.js';
import { bestPlan, fetchPlans, orderFor, productOf } from './storeProducts.js';

const { ErrorCode } = Store;
const OUTCOMES = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};
const UNREACHABLE = [
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];
const REASON_TIMEOUT = 2 * SECOND;

const isPaid = ({ purchaseState }) => purchaseState === 'purchased';
const unreachable = (cause) => new AppError('storeUnreachable', {}, { cause });

/**
 * Billing. A plan is `{ source, expiresAt }`, where `expiresAt` is null if the store gives no date.
 * - `getPlans()` resolves to `{ id, price, trialDays }` for yearly, monthly and lifetime.
 *   `trialDays` is 0 unless this buyer may have the trial.
 * - `purchase(id)` resolves to purchased, cancelled, pending or refused.
 * - `currentPlan()` resolves to the plan or null. So does `restore()`, which may ask for a password.
 * - `manage(id)` opens the store's page for changing or cancelling that subscription.
 * - `onPlan(listener)` passes it each plan that the store grants, and returns its own cancel
 *   function. The listener is awaited before the sale is finished and before `purchase` resolves.
 * Without an answer from the store, each call rejects with the AppError `storeUnreachable`.
 */
export function createBilling({ clock, log }) {
  const listeners = new Set();
  const deliveries = new Map();
  let updates = null;

  async function ask(question) {
    try {
      // Connecting again costs nothing, and mends a connection that has dropped.
      if (!(await Store.initConnection())) throw new Error('Payments are turned off.');
      return await question();
    } catch (cause) {
      throw unreachable(cause);
    }
  }

  // One purchase arrives as an event, as the answer to a request, and in later lists.
  async function deliver(bought) {
    if (!isPaid(bought) || listeners.size === 0) return;
    if (!deliveries.has(bought.id)) deliveries.set(bought.id, grantAndFinish(bought));
    await deliveries.get(bought.id);
  }

  async function grantAndFinish(bought) {
    function tryAgainLater(error) {
      log.error('billing', error);
      deliveries.delete(bought.id);
    }
    try {
      // A forgotten subscription's renewal must not replace a lifetime plan.
      const owned = await Store.getAvailablePurchases().catch(log.caught('billing', []));
      const plan = bestPlan([bought, ...owned], clock.now());
      if (plan) await Promise.all([...listeners].map((listener) => listener(plan)));
    } catch (error) {
      tryAgainLater(error);
      throw error;
    }
    await Store.finishTransaction({ purchase: bought, isConsumable: false }).catch(tryAgainLater);
  }

  async function currentPlan() {
    const owned = await ask(Store.getAvailablePurchases);
    // Google refunds a purchase that is left unfinished for three days.
    const unfinished =
      Platform.OS === 'ios'
        ? await Store.getPendingTransactionsIOS().catch(log.caught('billing', []))
        : owned.filter(({ isAcknowledgedAndroid }) => !isAcknowledgedAndroid);
    await Promise.allSettled(unfinished.map(deliver));
    return bestPlan(owned, clock.now());
  }

  async function restore() {
    // Declining Apple's password prompt fails this step, though the phone may know the plan.
    const failure = await ask(Store.restorePurchases).catch((error) => error);
    if (failure) log.error('billing', failure);
    const plan = await currentPlan();
    if (!plan && failure) throw failure;
    return plan;
  }

  async function purchase(planId) {
    const order = await ask(() => orderFor(planId));
    const { purchases, error } = await checkOut(order, clock);
    if (error) log.error('buying', error);
    if (UNREACHABLE.includes(error?.code)) throw unreachable(error);
    if (error && error.code !== ErrorCode.AlreadyOwned) return OUTCOMES[error.code] ?? 'refused';

    const held = purchases ?? (await ask(Store.getAvailablePurchases));
    await Promise.all(held.map(deliver));
    if (held.some(isPaid)) return 'purchased';
    return held.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'refused';
  }

  return {
    async getPlans() {
      const plans = await ask(fetchPlans);
      if (plans.length === 0) throw unreachable();
      return plans;
    },
    purchase,
    currentPlan,
    restore,
    manage,
    onPlan(listener) {
      listeners.add(listener);
      // A delivery that fails here stays unfinished, so `currentPlan` meets it again.
      updates ??= Store.purchaseUpdatedListener((bought) =>
        deliver(bought).catch(log.caught('billing')),
      );
      return () => listeners.delete(listener);
    },
  };
}

async function manage(planId) {
  const subscription = { skuAndroid: productOf(planId).sku, packageNameAndroid: ANDROID_PACKAGE };
  try {
    await Store.deepLinkToSubscriptions(subscription);
  } catch (cause) {
    throw unreachable(cause);
  }
}

// When a purchase fails, iOS rejects. Android resolves to nothing and gives its reason in an event.
async function checkOut(order, clock) {
  let giveReason;
  const reason = new Promise((resolve) => (giveReason = resolve));
  const errors = Store.purchaseErrorListener(giveReason);
  try {
    const purchases = [(await Store.requestPurchase(order)) ?? []].flat();
    if (purchases.length > 0) return { purchases };
    const cancel = clock.after(REASON_TIMEOUT, () => giveReason({ code: ErrorCode.Unknown }));
    return { error: await reason.finally(cancel) };
  } catch (error) {
    return { error };
  } finally {
    errors.remove();
  }
}
