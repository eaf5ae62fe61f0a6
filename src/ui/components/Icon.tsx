import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { VehicleClass } from '@/engine';

import { size as sizes } from '../theme';
import { usePalette } from './Field';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

/** Each status has a shape of its own, so that colour is never the only cue. */
export const STATUS_ICONS = {
  safe: 'check-circle',
  watch: 'warning',
  over: 'report',
  notMeasured: 'remove-circle-outline',
  stale: 'gps-off',
} as const satisfies Record<string, IconName>;

export const RESULT_STATUS = { under: 'safe', over: 'over' } as const;

export const VEHICLE_ICONS: Record<VehicleClass, IconName> = {
  car: 'directions-car',
  bus: 'airport-shuttle',
  truck: 'local-shipping',
};

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the text or the control around it carries the meaning. */
export function Icon({ name, size = sizes.icon, color }: Props): ReactElement {
  const { ink } = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? ink} />;
}
