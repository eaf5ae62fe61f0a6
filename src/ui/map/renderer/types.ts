import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType } from 'react';

import type { Overlay } from '../overlays';
import type { MapUrls } from '../style';
import type { Viewpoint } from '../viewpoint';

export interface CanvasProps {
  style: StyleSpecification;
  /** From the bottom up. One is redrawn only when it is a new object. */
  overlays: readonly Overlay[];
  /** Null leaves the map where the user has put it. */
  viewpoint: Viewpoint | null;
  minZoom: number;
  /** For screen readers. */
  label: string;
  /** The user has begun to pan or zoom. */
  onGesture: () => void;
  onError: (error: unknown) => void;
}

export interface Renderer {
  urls: MapUrls;
  Canvas: ComponentType<CanvasProps>;
}

/** Readies the map's files, and rejects if one is missing or damaged. */
export type LoadRenderer = () => Promise<Renderer>;
