// The native half of expo-iap, with the store behind it.
import { DAY } from '../../../src/config/time.js';
import { NOW } from '../../support/content.js';
import { installNativeModule, isIos, settle } from './phone.js';

const platform = isIos ? 'ios' : 'android';
const CATALOGUE = {
  'app.earleaf.yearly': { type: 'subs', displayPrice: '£24.99', days: 365, hasTrial: true },
  'app.earleaf.monthly': { type: 'subs', displayPrice: '£2.99', days: 30 },
  'app.earleaf.lifetime': { type: 'in-app', displayPrice: '£69.99' },
};

export const store = {};

export function resetStore() {
  native.removeAllListeners('purchase-updated');
  Object.assign(store, {
    isReachable: true,
    isOnSale: true,
    nextError: null,
    purchases: [],
    orders: [],
    managed: null,
  });
}

const failure = (code) => Object.assign(new Error(code), { code });
const isLive = ({ endsAt }) => endsAt > NOW;
const mayHaveTrial = () => store.purchases.length === 0;
let purchasesMade = 0;

/** Records a purchase without telling the app, like one made while it was closed. */
export function recordPurchase(planId, { isPending = false } = {}) {
  const productId = `app.earleaf.${planId}`;
  const endsAt = NOW + (CATALOGUE[productId].days ?? Infinity) * DAY;
  purchasesMade += 1;
  store.purchases.push({ id: `${purchasesMade}`, productId, endsAt, isPending, isFinished: false });
  return store.purchases.at(-1);
}

export function announce(purchase) {
  native.emit('purchase-updated', describePurchase(purchase));
  return settle();
}

function describePurchase({ id, productId, endsAt, isPending, isFinished }) {
  const purchaseState = isPending ? 'pending' : 'purchased';
  const details = isIos
    ? { store: 'apple', transactionId: id, expirationDateIOS: endsAt < Infinity ? endsAt : null }
    : { store: 'google', purchaseToken: id, isAcknowledgedAndroid: isFinished };
  return {
    id,
    productId,
    purchaseState,
    transactionDate: NOW,
    quantity: 1,
    isAutoRenewing: false,
    ...details,
  };
}

function describeProduct(id) {
  const { type, displayPrice, hasTrial } = CATALOGUE[id];
  if (!store.isOnSale) return isIos ? [] : { id, type, platform, displayPrice: '' };
  if (type === 'in-app') return { id, type, platform, displayPrice };

  const trial = { paymentMode: 'free-trial', period: { unit: 'week', value: 2 }, periodCount: 1 };
  const googleOffer = (name, kind) => ({
    id: name,
    type: kind,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: name,
  });
  const offers = isIos
    ? [hasTrial && { ...trial, type: 'introductory' }]
    : [
        { ...googleOffer('base', 'introductory'), paymentMode: 'pay-as-you-go' },
        hasTrial && mayHaveTrial() && { ...googleOffer('trial', 'promotional'), ...trial },
      ];
  const group = isIos && { subscriptionGroupIdIOS: 'unlimited' };
  return { id, type, platform, displayPrice, subscriptionOffers: offers.filter(Boolean), ...group };
}

async function requestPurchase(order) {
  store.orders.push(order);
  const planId = (isIos ? order.request.apple.sku : order.skus[0]).split('.').at(-1);
  const code = store.nextError;
  store.nextError = null;
  const isPending = !isIos && code === 'deferred-payment';
  if (code && !isPending) {
    if (code !== 'no-reason') settle().then(() => native.emit('purchase-error', { code }));
    if (isIos) throw failure(code);
    return [];
  }
  const purchase = recordPurchase(planId, { isPending });
  announce(purchase);
  return isIos ? describePurchase(purchase) : [describePurchase(purchase)];
}

async function finish(id) {
  if (!store.isReachable) throw failure('network-error');
  store.purchases.find((purchase) => purchase.id === id).isFinished = true;
}

const IOS = {
  fetchProducts: async ({ skus }) => skus.flatMap(describeProduct),
  finishTransaction: ({ id }) => finish(id),
  getPendingTransactionsIOS: async () =>
    store.purchases.filter(({ isFinished }) => !isFinished).map(describePurchase),
  isEligibleForIntroOfferIOS: async () => mayHaveTrial(),
  async syncIOS() {
    if (store.nextError) throw failure(store.nextError);
    return true;
  },
};
const ANDROID = {
  fetchProducts: async (type, skus) =>
    skus.filter((sku) => CATALOGUE[sku].type === type).map(describeProduct),
  acknowledgePurchaseAndroid: finish,
  deepLinkToSubscriptionsAndroid: async (subscription) => void (store.managed = subscription),
};

const native = installNativeModule('ExpoIap', {
  ...(isIos ? IOS : ANDROID),
  async initConnection() {
    if (!store.isReachable && !isIos) throw failure('init-connection');
    return store.isReachable;
  },
  getAvailableItems: async () => store.purchases.filter(isLive).map(describePurchase),
  requestPurchase,
});

resetStore();
