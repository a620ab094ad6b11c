import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';

// The same product IDs are created in App Store Connect and the Play Console.
const PRODUCTS = [
  { planId: 'yearly', sku: 'app.earleaf.yearly', type: 'subs' },
  { planId: 'monthly', sku: 'app.earleaf.monthly', type: 'subs' },
  { planId: 'lifetime', sku: 'app.earleaf.lifetime', type: 'in-app' },
];
const DAYS_IN = { day: 1, week: 7, month: 30, year: 365 };

export const productOf = (planId) => PRODUCTS.find((product) => product.planId === planId);

/** The plans that the store has on sale. */
export async function fetchPlans() {
  const plans = await Promise.all(
    PRODUCTS.map(async (product) => {
      const listing = await fetchListing(product);
      if (!listing) return null;
      const { period, periodCount } = (await findTrial(listing)) ?? {};
      const trialDays = period ? DAYS_IN[period.unit] * period.value * (periodCount || 1) : 0;
      return { id: product.planId, price: listing.displayPrice, trialDays };
    }),
  );
  return plans.filter(Boolean);
}

/** What to pass to requestPurchase. Apple applies a trial unasked, but Google needs its token. */
export async function orderFor(planId) {
  const { sku, type } = productOf(planId);
  const listing = await fetchListing({ sku, type });
  const google = { skus: [sku] };
  if (type === 'subs' && listing?.platform === 'android') {
    const offer = (await findTrial(listing)) ?? listing.subscriptionOffers.find(isBasePlan);
    google.subscriptionOffers = [{ sku, offerToken: offer.offerTokenAndroid }];
  }
  return { type, request: { apple: { sku }, google } };
}

/** The longest-lasting plan that these purchases have paid for, or null. */
export function bestPlan(purchases, now) {
  const end = ({ source, expiresAt }) =>
    source === 'lifetime' ? Infinity : (expiresAt ?? Number.MAX_VALUE);
  return purchases
    .filter((purchase) => purchase.purchaseState === 'purchased' && !purchase.revocationDateIOS)
    .map(({ productId, expirationDateIOS }) => ({
      source: PRODUCTS.find(({ sku }) => sku === productId)?.planId,
      // Google gives no date. It just stops listing a subscription that has lapsed.
      expiresAt: expirationDateIOS ? Math.round(expirationDateIOS) : null,
    }))
    .filter((plan) => plan.source && end(plan) > now)
    .reduce((best, plan) => (best && end(best) >= end(plan) ? best : plan), null);
}

async function fetchListing({ sku, type }) {
  const listings = await fetchProducts({ skus: [sku], type });
  // Google lists a product that it can't sell, without a price.
  return listings.find(({ displayPrice }) => displayPrice);
}

// Google lists only the offers that this buyer may have. Apple lists them all.
async function findTrial({ platform, subscriptionOffers, subscriptionGroupIdIOS }) {
  const free = (subscriptionOffers ?? []).filter(({ paymentMode }) => paymentMode === 'free-trial');
  if (platform === 'android') return free[0];
  const trial = free.find(({ type }) => type === 'introductory');
  return trial && (await isEligibleForIntroOfferIOS(subscriptionGroupIdIOS)) ? trial : undefined;
}

const isBasePlan = ({ id, basePlanIdAndroid }) => id === basePlanIdAndroid;
