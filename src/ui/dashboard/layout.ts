import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/engine';

/** The panel is drawn for the smallest phone, and everything on it grows by one factor. */
export const PANEL = { width: 320, height: 320, gutter: 16 } as const;
/** The same for half a screen, with the secondary figures beside the huge one. */
const LOW_PANEL = { width: 384, height: 192 } as const;

/** What an upright screen keeps for a notice, a strip of map and the controls. */
const BELOW_PANEL = 224;
/** What the controls need beside the panel. */
const BESIDE_PANEL = 288;
/** What a screen with no map keeps for a notice and the controls. */
const BELOW_LONE_PANEL = 120;
export const TITLE_BAR_HEIGHT = 64;

/** The map goes before the panel shrinks further. */
const MIN_SCALE = 0.85;
const MIN_LONE_SCALE = 0.6;
const MAX_SCALE = 1.9;

interface Layout {
  /** Where the map stands. A split screen has room for the figures only. */
  map: 'below' | 'beside' | 'none';
  isLow: boolean;
  /** Without the safe area. */
  panelWidth: number;
  controlsWidth: number;
  height: number;
}

export function useLayout(): Layout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const least = PANEL.height * MIN_SCALE;

  if (width > height && height >= least && width >= least + BESIDE_PANEL) {
    const widest = Math.min(width - BESIDE_PANEL, PANEL.width * MAX_SCALE);
    const panelWidth = Math.min(Math.max(width / 2, PANEL.width), widest);
    return { map: 'beside', isLow: false, panelWidth, controlsWidth: width - panelWidth, height };
  }
  return {
    map: height >= least + BELOW_PANEL ? 'below' : 'none',
    isLow: height < least + BELOW_LONE_PANEL,
    panelWidth: width,
    controlsWidth: width,
    height,
  };
}

/** The scale of a panel that shares the screen with the map. */
export function scaleWithMap({ map, panelWidth, height }: Layout, hasTitleBar: boolean): number {
  const taken = map === 'beside' ? 0 : BELOW_PANEL + (hasTitleBar ? TITLE_BAR_HEIGHT : 0);
  const fit = Math.min(panelWidth / PANEL.width, (height - taken) / PANEL.height);
  return clamp(fit, MIN_SCALE, MAX_SCALE);
}

/** The scale of a panel that has all the room which a notice and the controls leave. */
export function scaleAlone({ isLow, panelWidth }: Layout, panelHeight: number): number {
  const { width, height } = isLow ? LOW_PANEL : PANEL;
  return clamp(Math.min(panelWidth / width, panelHeight / height), MIN_LONE_SCALE, MAX_SCALE);
}

export const ScaleContext = createContext(1);

export const useScale = (): number => use(ScaleContext);
