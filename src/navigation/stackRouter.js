// On an open foldable the stack has no Reader screen. Its route is then the state's `pane`, which
// is drawn beside the stack, so that `navigate('Reader')` works whatever the layout.

const READER = 'Reader';
// These stay above the reader when folding puts it back on the stack.
const ABOVE_READER = ['Import', 'Suggestions', 'Paywall'];

export const closeScreen = (name) => ({ type: 'CLOSE_SCREEN', payload: { name } });
export const setScreenParams = (name, params) => ({
  type: 'SET_SCREEN_PARAMS',
  payload: { name, params },
});

export const findRoute = ({ routes, pane }, name) =>
  [...routes, pane].find((route) => route?.name === name);

const withRoutes = (state, routes) => ({ ...state, routes, index: routes.length - 1 });

function changeRoute(state, name, change) {
  const apply = (route) => (route?.name === name ? change(route) : route);
  return withRoutes({ ...state, pane: apply(state.pane) }, state.routes.map(apply).filter(Boolean));
}

/** What we add to React Navigation's stack router. */
export const extendStackRouter = (stack) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    if (action.type === 'CLOSE_SCREEN') return changeRoute(state, name, () => undefined);
    if (action.type === 'SET_SCREEN_PARAMS')
      return changeRoute(state, name, (route) => ({ ...route, params }));
    const isForPane =
      action.type === 'NAVIGATE' && name === READER && !state.routeNames.includes(READER);
    return isForPane
      ? { ...state, pane: { key: READER, name, params } }
      : stack.getStateForAction(state, action, options);
  },

  getStateForRouteNamesChange(state, options) {
    const next = stack.getStateForRouteNamesChange(state, options);
    if (!options.routeNames.includes(READER)) return { ...next, pane: findRoute(state, READER) };
    if (!state.pane) return next;
    const above = next.routes.filter(({ name }) => ABOVE_READER.includes(name));
    const below = next.routes.filter((route) => !above.includes(route));
    return withRoutes({ ...next, pane: undefined }, [...below, state.pane, ...above]);
  },
});
