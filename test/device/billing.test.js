import { announce, recordPurchase, resetStore, store } from './support/appStore.js';
import { isIos, settle } from './support/phone.js';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { createLocalBilling } from '../../dev/standIns/billing.js';
import { DAY, MINUTE } from '../../src/config/time.js';
import { createBilling } from '../../src/device/billing.js';
import { createManualClock } from '../support/manualClock.js';
import { baseServices } from './support/services.js';

const LIFETIME = { source: 'lifetime', expiresAt: null };
const UNREACHABLE = { code: 'storeUnreachable' };
const CODES = {
  cancelled: 'user-cancelled',
  pending: 'deferred-payment',
  refused: 'purchase-error',
};

let clock, billing, storePlan, stopListening;

async function open(create) {
  resetStore();
  await storage.clear();
  clock = createManualClock();
  billing = create(baseServices({ clock, storage }));
  storePlan = jest.fn();
  stopListening = billing.onPlan(storePlan);
}

const ADAPTER = {
  create: createBilling,
  endNextWith: (outcome) => (store.nextError = CODES[outcome]),
  goOffline: () => (store.isReachable = false),
  grantLater: (planId) => announce(recordPurchase(planId)),
  expire: () => (store.purchases[0].endsAt = clock.now()),
};
const STAND_IN = {
  create: createLocalBilling,
  endNextWith: (outcome) => (billing.nextOutcome = outcome),
  goOffline: () => (billing.isReachable = false),
  grantLater: (planId) => billing.grant(planId),
  expire: () => billing.expire(),
};

describe.each([
  ['adapter', ADAPTER],
  ['stand-in', STAND_IN],
])('the Billing contract: %s', (_, { create, endNextWith, goOffline, grantLater, expire }) => {
  beforeEach(() => open(create));

  test('a newcomer has no plan, and is offered a trial of the yearly one', async () => {
    const price = expect.stringMatching(/\d/);
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', price, trialDays: 14 },
      { id: 'monthly', price, trialDays: 0 },
      { id: 'lifetime', price, trialDays: 0 },
    ]);
    expect([await billing.currentPlan(), await billing.restore()]).toEqual([null, null]);
  });

  test.each(['yearly', 'monthly', 'lifetime'])(
    '%s is stored once, before it resolves',
    async (id) => {
      const stored = [];
      storePlan.mockImplementation((plan) => settle().then(() => stored.push(plan)));
      expect(await billing.purchase(id)).toBe('purchased');
      expect(stored).toMatchObject([{ source: id }]);
      expect([await billing.currentPlan()]).toEqual(stored);
      expect([await billing.restore()]).toEqual(stored);
    },
  );

  test.each(Object.keys(CODES))('a %s purchase grants nothing', async (outcome) => {
    endNextWith(outcome);
    expect(await billing.purchase('yearly')).toBe(outcome);
    expect(await billing.currentPlan()).toBeNull();
    expect(storePlan).not.toHaveBeenCalled();
  });

  test('a purchase approved later reaches the listener, until that is cancelled', async () => {
    await grantLater('lifetime');
    stopListening();
    await grantLater('monthly');
    expect(storePlan.mock.calls).toEqual([[LIFETIME]]);
  });

  test('a lapsed subscriber has no plan and no second trial', async () => {
    await billing.purchase('yearly');
    await expire();
    expect(await billing.currentPlan()).toBeNull();
    expect((await billing.getPlans())[0].trialDays).toBe(0);
  });

  test.each(['getPlans', 'purchase', 'currentPlan', 'restore'])(
    '%s rejects without the store',
    async (call) => {
      goOffline();
      await expect(billing[call]('yearly')).rejects.toMatchObject(UNREACHABLE);
    },
  );
});

describe('on a phone', () => {
  beforeEach(() => open(createBilling));
  const finished = () => store.purchases.map(({ isFinished }) => isFinished);

  test('only Apple says when a subscription ends', async () => {
    await billing.purchase('monthly');
    const expiresAt = isIos ? clock.now() + 30 * DAY : null;
    expect(storePlan).toHaveBeenCalledWith({ source: 'monthly', expiresAt });
  });

  test('a purchase that could not be stored stays unfinished until it is', async () => {
    storePlan.mockRejectedValue(new Error('disk full'));
    await expect(billing.purchase('lifetime')).rejects.toThrow('disk full');
    expect(finished()).toEqual([false]);
    storePlan.mockResolvedValue();
    await billing.currentPlan();
    expect(finished()).toEqual([true]);
  });

  test('losing the store just after paying still grants, and finishes later', async () => {
    storePlan.mockImplementationOnce(ADAPTER.goOffline);
    expect(await billing.purchase('lifetime')).toBe('purchased');
    expect(finished()).toEqual([false]);
    store.isReachable = true;
    await billing.currentPlan();
    expect(finished()).toEqual([true]);
  });

  test('a purchase completed while the app was closed is stored and finished', async () => {
    recordPurchase('lifetime');
    await Promise.all([billing.currentPlan(), billing.currentPlan()]);
    expect(storePlan.mock.calls).toEqual([[LIFETIME]]);
    expect(finished()).toEqual([true]);
  });

  test('a renewal does not replace a lifetime plan', async () => {
    await billing.purchase('lifetime');
    await announce(recordPurchase('monthly'));
    expect(storePlan.mock.calls).toEqual([[LIFETIME], [LIFETIME]]);
  });

  test('buying what is already owned restores it', async () => {
    recordPurchase('lifetime').isFinished = true;
    store.nextError = 'already-owned';
    expect(await billing.purchase('lifetime')).toBe('purchased');
    expect(storePlan).toHaveBeenCalledWith(LIFETIME);
  });

  test('a connection lost at the till is not a refusal', async () => {
    store.nextError = 'network-error';
    await expect(billing.purchase('monthly')).rejects.toMatchObject(UNREACHABLE);
  });

  test('a failure with no reason ends as a refusal', async () => {
    store.nextError = 'no-reason';
    const outcome = billing.purchase('monthly');
    await settle();
    clock.advance(MINUTE);
    expect(await outcome).toBe('refused');
  });

  test('a store with nothing on sale counts as unreachable', async () => {
    store.isOnSale = false;
    await expect(billing.getPlans()).rejects.toMatchObject(UNREACHABLE);
  });

  if (isIos) {
    test('a failed sync restores what the phone knows, and never reports "no plan"', async () => {
      store.nextError = 'sync-error';
      await expect(billing.restore()).rejects.toMatchObject(UNREACHABLE);
      recordPurchase('lifetime');
      expect(await billing.restore()).toEqual(LIFETIME);
    });
  } else {
    test('the trial’s token is sent while it is on offer, and then the base plan’s', async () => {
      await billing.purchase('yearly');
      await billing.purchase('yearly');
      const tokens = store.orders.map(({ subscriptionOffers }) => subscriptionOffers[0].offerToken);
      expect(tokens).toEqual(['trial', 'base']);
    });

    test('a pending purchase is finished only once it is paid', async () => {
      store.nextError = 'deferred-payment';
      await billing.purchase('lifetime');
      await billing.currentPlan();
      expect(finished()).toEqual([false]);
      await announce(Object.assign(store.purchases[0], { isPending: false }));
      expect(storePlan).toHaveBeenCalledWith(LIFETIME);
      expect(finished()).toEqual([true]);
    });
  }
});
