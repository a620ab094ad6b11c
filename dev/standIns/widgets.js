/** A Home Screen widget that is only data: `shown` is what it displays. */
export function createLocalWidgets() {
  const widgets = {
    shown: null,
    show: async (snapshot) => void (widgets.shown = snapshot),
  };
  return widgets;
}
