/** What cars and receivers can do. "Measured" means on 11 phones in one car (Jomrich et al., 2019). */

import { toMps } from './units';

/** Faster than any car on a public road. */
export const MAX_SPEED_MPS = toMps(300);
/** Tyres give about 0.8 g, in braking or in a bend. */
export const GRIP_MPS2 = 8;
/** Below this, a second's movement is no larger than a position's error. */
export const CRAWL_MPS = 3;

/** Measured: a fix is stamped up to this much early or late. */
export const JITTER_S = 0.7;
/** Measured: the 95th percentile of a position's error across the road. */
export const SIDEWAYS_ERROR_M = 5;
/** Measured: the 95th percentile and the worst of a position's error along the road. */
export const ALONG_ERROR_M = { usual: 23, worst: 76 } as const;
