import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { rootNavigation } from './rootNavigation.js';

/** Keeps the screen `name` on the stack for as long as `isWanted`, which the store decides. */
export function useRouteWhile(name, isWanted) {
  useEffect(() => {
    if (!rootNavigation.isReady()) return;
    const state = rootNavigation.getRootState();
    const routes = state.routes.filter((route) => route.name !== name);
    const isOnStack = routes.length < state.routes.length;
    if (isWanted && !isOnStack) rootNavigation.navigate(name);
    if (!isWanted && isOnStack) {
      rootNavigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }
  }, [name, isWanted]);
}
