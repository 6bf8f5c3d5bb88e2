import {SECOND} from '@supply/contract/time';
import type {Job} from '../../platform/jobs';
import {currentCatalog} from './snapshot';

/** Builds the index after a start or an import, so that a user's search seldom has to wait for it. */
export const searchIndexJob: Job = {
  name: 'search-index',
  everyMs: 5 * SECOND,
  run: async ({db}) => void (await currentCatalog(db)),
};
