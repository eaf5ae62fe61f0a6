import { useState, type ReactElement } from 'react';

import type { Point } from '@/engine';

import { MapFrame } from './MapFrame';
import { MapView } from './MapView';
import type { CanvasProps } from './renderer/types';
import { fit } from './viewpoint';

/** Room for a mark and its name. */
const MARGIN = 48;

interface Props extends Pick<CanvasProps, 'overlays' | 'label'> {
  points: readonly Point[];
}

/** A map that shows all of the points until the user moves it. Fills its parent. */
export function FramedMap({ points, ...map }: Props): ReactElement {
  const [isFree, setIsFree] = useState(false);
  return (
    <MapFrame>
      {(size) => (
        <MapView
          {...map}
          size={size}
          viewpoint={isFree ? null : fit(points, size, MARGIN)}
          onGesture={() => setIsFree(true)}
          onRecentre={() => setIsFree(false)}
        />
      )}
    </MapFrame>
  );
}
