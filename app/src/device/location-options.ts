import {MINUTE, SECOND} from '@supply/contract/time';

/** Enough to sort stores by, and it works with Android's approximate location. */
export const ROUGH_FIX = {enableHighAccuracy: false, maximumAge: 5 * MINUTE, timeout: 20 * SECOND};
