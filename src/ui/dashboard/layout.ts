import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/engine';

import { size } from '../theme';

/** The panel is drawn for the smallest phone, and everything on it grows by one factor. */
export const PANEL = { width: 320, height: 320, gutter: 16 } as const;

/** What an upright screen keeps for the controls and a strip of map. */
const BELOW_PANEL = 208;
const MIN_SCALE = 0.9;
const MAX_SCALE = 1.9;

interface Layout {
  /** The panel stands beside the map, not above it. */
  isWide: boolean;
  /** Without the safe area. */
  panelWidth: number;
  controlsWidth: number;
  scale: number;
}

export function useLayout(hasTitleBar = false): Layout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;

  const isWide = width > height;
  const panelWidth = isWide
    ? clamp(width / 2, PANEL.width * MIN_SCALE, PANEL.width * MAX_SCALE)
    : width;
  const panelHeight = height - (hasTitleBar ? size.control : 0) - (isWide ? 0 : BELOW_PANEL);
  const fit = Math.min(panelWidth / PANEL.width, panelHeight / PANEL.height);
  return {
    isWide,
    panelWidth,
    controlsWidth: isWide ? width - panelWidth : width,
    scale: clamp(fit, MIN_SCALE, MAX_SCALE),
  };
}

export const ScaleContext = createContext(1);

export const useScale = (): number => use(ScaleContext);
