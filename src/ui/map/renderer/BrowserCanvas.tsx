import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { BrowserMap } from './browserMap';
import type { CanvasProps } from './types';

/** All that a map without controls needs of maplibre-gl's style sheet. */
const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  cursor: 'grab',
};

export function BrowserCanvas(props: CanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(null);

  useEffect(() => {
    if (!container.current) return;
    map.current ??= new BrowserMap(container.current, props);
    map.current.update(props);
  }, [props]);

  useEffect(
    () => () => {
      map.current?.remove();
      map.current = null;
    },
    [],
  );

  return <div ref={container} style={FILL} />;
}
