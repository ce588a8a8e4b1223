import { configureStore } from '@reduxjs/toolkit'
import { PERSIST, persistStore, REHYDRATE } from 'redux-persist'

import { api } from './api'
import { authReducer } from './auth'
import { storedCacheReducer } from './cache'
import { connectionReducer } from './connection'
import { pushReducer } from './push'
import { rescueReducer } from './rescue'
import { createSessionEffects } from './sessionEffects'
import { storedTimeReducer } from './time'

export function createStore(services) {
  const store = configureStore({
    reducer: {
      api: api.reducer,
      auth: authReducer,
      cache: storedCacheReducer(services.storage),
      connection: connectionReducer,
      push: pushReducer,
      rescue: rescueReducer,
      time: storedTimeReducer(services.storage)
    },
    middleware: getDefaults =>
      getDefaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: { ignoreState: true, ignoredActions: [PERSIST, REHYDRATE] }
      }).concat(api.middleware, createSessionEffects(services)),
    enhancers: getDefaults => getDefaults({ autoBatch: { type: 'tick' } })
  })

  // Nothing waits for the stored state: slow storage must not stand between a user and a call.
  persistStore(store)
  return store
}
