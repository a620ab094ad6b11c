import { updateWidgets } from '../jobs/widgets.js';
import { isActive } from '../player/playback.js';
import { playToday } from './commands/listening.js';
import { checkPlan, grantPlan } from './commands/plan.js';
import { takeFile } from './commands/transfer.js';
import { overlayOpened } from './shell.js';
import { selectIsTransferring } from './transfer.js';

// What comes from, or goes to, the rest of the phone.

const OUR_LINK = /^earleaf:\/*(play|add)\/?(?:\?([^#]*))?$/i;

/** A link can start playback or fill in the Add sheet. Anyone can send one, so it does no more. */
export function watchLinks({ dispatch, getState }, { links }) {
  links.onLink((link) => {
    const [, action, query = ''] = OUR_LINK.exec(link) ?? [];
    if (action === 'play' && !isActive(getState().playback)) dispatch(playToday());
    if (action === 'add')
      dispatch(overlayOpened('add', { draft: new URLSearchParams(query).get('url') ?? '' }));
  });
}

/** Each share opens the Add flow, and waits its turn if an earlier one is still being dealt with. */
export function watchShares({ dispatch, getState, subscribe }, { shareInbox }) {
  const waiting = [];

  function openNext() {
    if (waiting.length === 0 || isBusyAdding(getState())) return;
    const { file, text } = waiting.shift();
    dispatch(file ? takeFile(file) : overlayOpened('add', { shared: text }));
  }

  subscribe(openNext);
  shareInbox.onShare((share) => {
    waiting.push(share);
    openNext();
  });
}

function isBusyAdding(state) {
  const { shell, transfer } = state;
  const isAsking = ['preview', 'askDateOrder'].includes(transfer.step);
  return Boolean(shell.overlay?.props.shared) || isAsking || selectIsTransferring(state);
}

export function watchPlan({ dispatch }, { billing, foreground }) {
  billing.onPlan((plan) => dispatch(grantPlan(plan)));
  dispatch(checkPlan());
  foreground.onReturn(() => dispatch(checkPlan()));
}

export function keepWidgetsCurrent(app) {
  // A widget that fails to redraw keeps its last picture, which is not worth an interruption.
  const update = () => updateWidgets(app).catch(app.log.caught('widget'));
  app.db.onChange(
    (tables) => (tables.includes('dailyPicks') || tables.includes('items')) && update(),
  );
  update();
}
