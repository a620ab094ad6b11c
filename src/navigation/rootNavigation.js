import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { closeScreen, findRoute, setScreenParams } from './stackRouter.js';

export const containerRef = createNavigationContainerRef();

// The store can call for a screen before any is drawn, such as for a share that launches the app.
const waiting = [];

function dispatch(action) {
  if (containerRef.isReady()) containerRef.dispatch(action);
  else waiting.push(action);
}

export const dispatchWaiting = () => waiting.splice(0).forEach(dispatch);

/** Navigation from outside a screen. All but `navigate` take the name of a screen that may be open. */
export const rootNavigation = {
  navigate: (...target) => dispatch(CommonActions.navigate(...target)),
  close: (name) => dispatch(closeScreen(name)),
  setParams: (name, params) => dispatch(setScreenParams(name, params)),
  isOpen: (name) => containerRef.isReady() && Boolean(findRoute(containerRef.getRootState(), name)),
  paramsOf: (name) =>
    containerRef.isReady() ? findRoute(containerRef.getRootState(), name)?.params : undefined,
};
