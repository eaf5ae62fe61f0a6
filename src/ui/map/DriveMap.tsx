import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Position, Status } from '@/engine';

import { Field } from '../components/Field';

export interface DriveMapProps {
  /** Null before the first fix, when the map shows the whole country. */
  position: Position | null;
  /** The zone that the car is in, and its colour. */
  current: { zoneId: string; tone: Status | 'neutral' } | null;
}

/** Fills its parent. */
export const DriveMap: (props: DriveMapProps) => ReactElement = () => (
  <Field tone="quiet" style={StyleSheet.absoluteFill} />
);
