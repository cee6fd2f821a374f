import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api';

import { cachePersistOptions } from './cachePersistence';
import { chatPersistOptions } from './chat/persistence';
import { chatSlice } from './chat/slice';
import { connectivitySlice } from './connectivity';
import { freshnessSlice } from './freshness';
import { inviteLinkSlice } from './inviteLink';
import { outboxSlice } from './outbox/slice';
import { createPersistedReducer } from './persistence';
import { pushPersistOptions, pushSlice } from './push';
import { sessionSlice } from './session';

export const rootReducer = combineReducers({
  [api.reducerPath]: createPersistedReducer('cache', api.reducer, cachePersistOptions),
  session: createPersistedReducer('session', sessionSlice.reducer),
  outbox: createPersistedReducer('outbox', outboxSlice.reducer),
  push: createPersistedReducer('push', pushSlice.reducer, pushPersistOptions),
  inviteLink: createPersistedReducer('inviteLink', inviteLinkSlice.reducer),
  chat: createPersistedReducer('chat', chatSlice.reducer, chatPersistOptions),
  connectivity: connectivitySlice.reducer,
  freshness: freshnessSlice.reducer,
});
