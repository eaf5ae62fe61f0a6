import * as screens from './parkedScreens';

export const parked = screens;

/** A phone has them already. */
export const prefetchParked: (() => void) | undefined = undefined;
