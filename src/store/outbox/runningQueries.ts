import { api } from '@/api';

import type { AppThunk } from '../types';

/** Precedes a write to the cache, which the reply to an earlier read would otherwise undo. */
export function waitForRunningQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}
