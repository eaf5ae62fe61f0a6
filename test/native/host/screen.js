import { lenient } from './stubs';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

const descendants = (nodes) => nodes.flatMap((node) => [node, ...descendants(node.children)]);

/** The tree of native views that React asks for. Every view is told that it fills the window. */
export function createScreen() {
  let roots = [];
  let dispatch;
  const measured = new Set();
  const views = () => descendants(roots);

  function layOut() {
    for (const { tag, props, handle } of views()) {
      if (!props.onLayout || measured.has(tag)) continue;
      measured.add(tag);
      dispatch(handle, 'topLayout', { layout: WINDOW });
    }
    for (const { tag, name, handle } of views()) {
      if (name !== 'RNCSafeAreaProvider' || measured.has(tag)) continue;
      measured.add(tag);
      const insets = { top: 0, right: 0, bottom: 0, left: 0 };
      dispatch(handle, 'topInsetsChange', { insets, frame: WINDOW });
    }
  }

  const clone = (node, props, children) => ({
    ...node,
    props: { ...node.props, ...props },
    children,
  });

  return {
    uiManager: lenient({
      registerEventHandler: (handler) => (dispatch = handler),
      createNode: (tag, name, _root, props, handle) => clone({ tag, name, handle }, props, []),
      cloneNodeWithNewProps: (node, props) => clone(node, props, [...node.children]),
      cloneNodeWithNewChildren: (node) => clone(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => {
        roots = set;
        setTimeout(layOut);
      },
    }),
    views,
    texts: () => views().flatMap(({ props }) => props.text?.replaceAll('\u00A0', ' ') ?? []),
    find: (testID) => views().findLast(({ props }) => props.testID === testID),
    async press(testID) {
      dispatch(this.find(testID).handle, 'topClick', {});
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}
