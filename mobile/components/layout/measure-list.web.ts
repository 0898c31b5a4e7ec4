import * as measure from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

// metro.config.js gives FlashList this in place of its own measuring. A covered screen has `display: none`, so all
// its rows would measure zero, seem to fit on the screen, and be rendered. Here they keep their last size.
export * from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

type Layout = ReturnType<typeof measure.measureItemLayout>;
type Size = ReturnType<typeof measure.measureParentSize>;

const lastLayouts = new WeakMap<Element, Size>();
const isCovered = (element: Element) => element.getClientRects().length === 0;

function lastShown<Measured extends Size>(element: Element, layout: Measured): Measured {
  if (isCovered(element)) return (lastLayouts.get(element) as Measured | undefined) ?? layout;
  lastLayouts.set(element, layout);
  return layout;
}

export const measureParentSize = (view: Element): Size => lastShown(view, measure.measureParentSize(view));

export const measureFirstChildLayout = (child: Element, parent: Element): Layout =>
  lastShown(child, measure.measureFirstChildLayout(child, parent));

export function measureItemLayout(item: Element, known: Layout | undefined): Layout {
  const layout = measure.measureItemLayout(item, known);
  return known && layout.height === 0 && isCovered(item)
    ? { ...layout, width: known.width, height: known.height }
    : layout;
}
