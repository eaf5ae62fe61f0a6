import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type LngLatBounds,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import { COVERAGE } from '@/engine';

import type { Overlay } from '../overlays';
import { LOWEST_LABEL_LAYER } from '../style/labels';
import { MAX_ZOOM, toCamera } from '../viewpoint';
import type { CanvasProps } from './types';

const COUNTRY: LngLatBounds = [COVERAGE.west, COVERAGE.south, COVERAGE.east, COVERAGE.north];

/** Memoised, since a source serialises its data each time that it renders. */
const OverlaySource = memo(function OverlaySource({ id, data, underLabels, overLabels }: Overlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {underLabels.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={LOWEST_LABEL_LAYER} />
      ))}
      {overLabels.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function PhoneCanvas({
  style,
  overlays,
  viewpoint,
  minZoom,
  label,
  onGesture,
  onError,
}: CanvasProps): ReactElement {
  return (
    <Map
      // Given a new style, Android adds the sources again in no fixed order.
      key={style.name}
      accessibilityLabel={label}
      mapStyle={style}
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGesture();
      }}
      onDidFailLoadingMap={() => onError(new Error('MapLibre could not load the map.'))}
    >
      <Camera
        {...(viewpoint && toCamera(viewpoint))}
        initialViewState={{ bounds: COUNTRY }}
        minZoom={minZoom}
        maxZoom={MAX_ZOOM}
        maxBounds={COUNTRY}
      />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
