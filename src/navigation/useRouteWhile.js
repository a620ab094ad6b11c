import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { rootNavigation } from './rootNavigation.js';

/**
 * Keeps the screen `name` on the stack for as long as the store has a `request` for it. Each new
 * request brings it to the top.
 */
export function useRouteWhile(name, request) {
  useEffect(() => {
    if (!rootNavigation.isReady()) return;
    const state = rootNavigation.getRootState();
    const route = state.routes.find((each) => each.name === name);
    if (!route) {
      if (request) rootNavigation.navigate(name);
      return;
    }
    const routes = state.routes.filter((each) => each !== route).concat(request ? [route] : []);
    rootNavigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [name, request]);
}
