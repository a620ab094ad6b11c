import { DAY } from '../../src/config/time.js';
import { AppError } from '../../src/i18n/AppError.js';
import { createChannel } from './channel.js';

const KEY = 'dev.plan';
const PLANS = [
  { id: 'yearly', price: '$29.99', trialDays: 14 },
  { id: 'monthly', price: '$3.99', trialDays: 0 },
  { id: 'lifetime', price: '$79.99', trialDays: 0 },
];
const LENGTHS = { yearly: 365 * DAY, monthly: 30 * DAY };

/**
 * A store that grants every plan at once and charges nothing. `nextOutcome` is how the next
 * purchase ends, and `grant(planId)` is a purchase made elsewhere or approved later. `managed` is
 * the subscription whose page was last asked for.
 */
export function createLocalBilling({ clock, storage }) {
  const grants = createChannel();
  const readPlan = async () => JSON.parse((await storage.getItem(KEY)) ?? 'null');
  const writePlan = (plan) => storage.setItem(KEY, JSON.stringify(plan));

  function reachStore() {
    if (!billing.isReachable) throw new AppError('storeUnreachable');
  }

  async function currentPlan() {
    reachStore();
    const plan = await readPlan();
    return plan && (plan.expiresAt ?? Infinity) > clock.now() ? plan : null;
  }

  const billing = {
    nextOutcome: 'purchased',
    isReachable: true,
    managed: null,
    async getPlans() {
      reachStore();
      const hasBought = (await readPlan()) !== null;
      return PLANS.map((plan) => ({ ...plan, trialDays: hasBought ? 0 : plan.trialDays }));
    },
    async purchase(planId) {
      reachStore();
      const outcome = billing.nextOutcome;
      billing.nextOutcome = 'purchased';
      if (outcome === 'purchased') await billing.grant(planId);
      return outcome;
    },
    currentPlan,
    restore: currentPlan,
    async manage(planId) {
      reachStore();
      billing.managed = planId;
    },
    onPlan: grants.listen,
    async grant(planId) {
      const length = LENGTHS[planId];
      const plan = { source: planId, expiresAt: length ? clock.now() + length : null };
      await writePlan(plan);
      await grants.send(plan);
    },
    // A store announces neither of these. The app finds out when it next asks.
    async expire() {
      const plan = await readPlan();
      if (plan) await writePlan({ ...plan, expiresAt: clock.now() });
    },
    reset: () => writePlan(null),
  };
  return billing;
}
