export default {
  // Plans
  'paywall.title': 'Earleaf Unlimited',
  'paywall.headline': 'Keep listening',
  'paywall.pitch':
    'Hear every article, post and PDF, for as long as you like. Following, reading, saving and importing are always free.',
  'paywall.loading': 'Asking the store for prices…',
  'paywall.plans': 'Plans',
  'paywall.startTrial': 'Start {trialDays}-day free trial',
  'paywall.renewalTerms':
    '{price}, charged to your store account. It renews automatically unless you cancel in your store’s subscription settings at least 24 hours before the period ends.',
  'paywall.oneOffTerms': '{price}, charged to your store account. Nothing renews.',
  'paywall.restore': 'Restore purchases',
  'paywall.cancelled': 'Purchase cancelled. You haven’t been charged.',
  'paywall.refused': 'The store refused the purchase. Check your payment method and try again.',
  'paywall.pending':
    'Your purchase is waiting for approval. Listening unlocks as soon as it goes through.',
  'paywall.nothingToRestore': 'No current purchase was found for this store account.',
  'plan.afterTrial': '{trialDays} days free, then {price}',
  'plan.yearly': 'Yearly',
  'plan.yearlyPrice': '{price} a year',
  'plan.yearlyBuy': 'Subscribe yearly',
  'plan.yearlyHeld': 'Yearly subscription',
  'plan.monthly': 'Monthly',
  'plan.monthlyPrice': '{price} a month',
  'plan.monthlyBuy': 'Subscribe monthly',
  'plan.monthlyHeld': 'Monthly subscription',
  'plan.lifetime': 'Lifetime',
  'plan.lifetimePrice': '{price} once',
  'plan.lifetimeBuy': 'Buy lifetime',
  'plan.lifetimeHeld': 'Lifetime. Thank you.',
  'plan.manage': 'Manage subscription',
  'plan.manageDetail': 'Change or cancel it in your store',

  // Legal
  'legal.title': 'Legal',
  'legal.privacy': 'Privacy policy',
  'legal.terms': 'Terms of use',
  'legal.notices': 'Fonts and libraries',

  // Outside the app
  'notifier.channel': 'Daily reminder',
  'share.unnamedFile': 'Shared file',
  'widget.name': 'Earleaf',
  'widget.heading': 'Picks for {day}',
  'widget.heard': '✓ {title}',
  'widget.invitation': 'Tap to hear what’s waiting.',
  'widget.play': 'Play today in Earleaf',
};
