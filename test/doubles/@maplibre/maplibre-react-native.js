/**
 * Draws nothing, but takes what the native map takes: `system` notes the requests that would have
 * left the phone, the files opened, and each time that a source was sent its data.
 */
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  Children,
  cloneElement,
  createContext,
  createElement,
  memo,
  use,
  useEffect,
  useState,
} from 'react';
import { Platform } from 'react-native';

import { onDevice } from '../../support/device';

export const system = onDevice('maplibre', () => ({ requests: [], files: [], sentSources: [] }));

const DEMO_STYLE = 'https://demotiles.maplibre.org/style.json';
const StyleContext = createContext(null);
const transforms = [];

export const TransformRequestManager = {
  addUrlTransform: ({ find, replace }) =>
    transforms.push((url) => url.replace(new RegExp(find), replace)),
};

function load(address) {
  const url = transforms.reduce((each, apply) => apply(each), address.replace(/^pmtiles:\/\//, ''));
  if (url.startsWith('http')) system.requests.push(url);
  else if (existsSync(fileURLToPath(url))) system.files.push(fileURLToPath(url));
  else throw new Error(`There is no ${url}.`);
}

function useFrozenId(id) {
  if (useState(id)[0] !== id) throw new Error('`id` cannot be changed');
  return id;
}

export function Map({ mapStyle, ...props }) {
  useEffect(() => {
    // MLRNMapView.m calls initWithFrame:, which starts on the default style.
    if (Platform.OS === 'ios') load(DEMO_STYLE);
    for (const { url } of Object.values(mapStyle.sources)) load(url);
  }, [mapStyle]);
  const view = createElement('MLRNMapView', { testID: 'native-map', mapStyle, ...props });
  return <StyleContext value={mapStyle}>{view}</StyleContext>;
}

export const Camera = ({ initialViewState, minZoom, maxZoom, maxBounds, ...stop }) =>
  createElement('MLRNCamera', { testID: 'native-camera', stop });

export const GeoJSONSource = memo(function GeoJSONSource({ id, data, children }) {
  const source = useFrozenId(id);
  useEffect(() => void system.sentSources.push(source));
  return createElement(
    'MLRNGeoJSONSource',
    { testID: `source-${source}`, data: JSON.stringify(data) },
    Children.map(children, (layer) => cloneElement(layer, { source })),
  );
});

/** The library's own conversion for the native side, which throws on a value it cannot carry. */
function toNativeStyle({ paint, layout }) {
  const utils = '../../../node_modules/@maplibre/maplibre-react-native/src/utils';
  const { mergeStyleProps } = require(`${utils}/convertStyleSpec`);
  return require(`${utils}/StyleValue`).transformStyle(mergeStyleProps(paint, layout));
}

export function Layer({ id, beforeId, ...props }) {
  const { layers } = use(StyleContext);
  const hasLayer = (wanted) => layers.some((layer) => layer.id === wanted);
  const testID = `layer-${useFrozenId(id)}`;
  if (hasLayer(id)) throw new Error(`The style already has a layer ${id}.`);
  if (beforeId && !hasLayer(beforeId))
    throw new Error(`${id} would wait for ${beforeId} for ever.`);
  return createElement('MLRNLayer', { testID, reactStyle: toNativeStyle(props), ...props });
}
