/** The props that offer `actions`, each `{ label, run }`, in a screen reader's own menu. */
export const screenReaderActions = (actions) => ({
  accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
});
