import isEqual from 'fast-deep-equal';
import { LngLat, MapLibreMap, type GeoJSONSource } from 'maplibre-gl';

import { clamp, COVERAGE } from '@/engine';

import type { Overlay } from '../overlays';
import { withOverlays } from '../style';
import { MAX_ZOOM, toCamera } from '../viewpoint';
import { restAfterFrame } from './restAfterFrame';
import type { CanvasProps } from './types';

const layersOf = (overlays: readonly Overlay[]) =>
  overlays.flatMap(({ underLabels, overLabels }) => [...underLabels, ...overLabels]);

/** A maplibre-gl map that is kept in step with its props, with the least work for each change. */
export class BrowserMap {
  private readonly map: MapLibreMap;
  /** What the map's style holds. It lags behind `props` until the style has loaded. */
  private drawn: Pick<CanvasProps, 'style' | 'overlays'>;
  private isStyleLoaded = false;
  private isPressed = false;
  private isResting = false;
  private isRemoved = false;

  /** @throws where there is no WebGL. */
  constructor(
    container: HTMLElement,
    private props: CanvasProps,
  ) {
    this.drawn = props;
    this.map = new MapLibreMap({
      container,
      style: withOverlays(props.style, props.overlays),
      ...(props.viewpoint && toCamera(props.viewpoint)),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      fadeDuration: 0,
      renderWorldCopies: false,
      validateStyle: false,
      transformConstrain: ({ lng, lat }, zoom) => ({
        center: new LngLat(
          clamp(lng, COVERAGE.west, COVERAGE.east),
          clamp(lat, COVERAGE.south, COVERAGE.north),
        ),
        zoom: clamp(zoom, this.props.minZoom, MAX_ZOOM),
      }),
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.listen(container);
  }

  update(props: CanvasProps): void {
    const isResized = props.minZoom !== this.props.minZoom;
    this.props = props;
    if (!this.isResting) this.show(props);
    // A map that is resized draws a frame anyway, which must not be of the view that fitted before.
    else if (isResized && props.viewpoint) this.lookAt(toCamera(props.viewpoint));
  }

  remove(): void {
    this.isRemoved = true;
    this.map.remove();
  }

  private show(props: CanvasProps): void {
    this.map.getCanvas().ariaLabel = props.label;
    // Moving the camera would cancel a drag that is about to begin.
    if (props.viewpoint && !this.isPressed) this.lookAt(toCamera(props.viewpoint));
    if (this.isStyleLoaded) this.redraw();

    this.isResting = true;
    restAfterFrame()
      .then(() => {
        this.isResting = false;
        if (this.props !== props && !this.isRemoved) this.show(this.props);
      })
      .catch(props.onError);
  }

  private listen(container: HTMLElement): void {
    container.onpointerdown = () => (this.isPressed = true);
    container.onpointerup = container.onpointerleave = () => (this.isPressed = false);
    this.map.on('wheel', () => this.props.onGesture());
    this.map.on('movestart', ({ originalEvent }) => originalEvent && this.props.onGesture());
    this.map.on('error', ({ error }) => this.props.onError(error));
    void this.map.once('style.load', () => {
      this.isStyleLoaded = true;
      this.redraw();
    });
  }

  private lookAt(camera: ReturnType<typeof toCamera>): void {
    const current = { center: this.map.getCenter().toArray(), zoom: this.map.getZoom() };
    if (!isEqual(camera, current)) this.map.jumpTo(camera);
  }

  private redraw(): void {
    const { style, overlays } = this.props;
    if (style === this.drawn.style && isEqual(layersOf(overlays), layersOf(this.drawn.overlays))) {
      const changed = overlays.filter((overlay) => !this.drawn.overlays.includes(overlay));
      for (const { id, data } of changed) void this.map.getSource<GeoJSONSource>(id)?.setData(data);
    } else {
      this.map.setStyle(withOverlays(style, overlays), { validate: false });
    }
    this.drawn = this.props;
  }
}
