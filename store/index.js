// Creates the Redux store. Thunks receive the handed-in services as their third argument.
import { configureStore } from '@reduxjs/toolkit';
import { accessGuard } from './access';
import { deleteSharedCopies } from './captureFiles';
import { capturesReducer } from './captures';
import { connectionStatusReducer } from './connectionStatus';
import { createDiagnosticsMiddleware, logDiagnostic } from './diagnostics';
import { favouritesReducer } from './favourites';
import { cacheGatewayKeys } from './gatewayKeys';
import { createOrphanCleanup } from './orphanCleanup';
import { loadPersistence } from './persistence';
import { recorderReducer } from './recorder';
import { roleReducer } from './role';
import { saveStatusReducer } from './saveStatus';
import { settingsReducer } from './settings';
import { startUploadQueue } from './uploads/queue';
import { uploadProgressReducer } from './uploads/status';
import { workspacesReducer } from './workspaces';

/** Rejects when the stored state cannot be read. No store exists then, so nothing can overwrite it. */
export async function loadStore(baseServices) {
  const services = { ...baseServices, secrets: cacheGatewayKeys(baseServices.secrets) };
  const persistence = await loadPersistence(services, {
    captures: capturesReducer,
    favourites: favouritesReducer,
    role: roleReducer,
    settings: settingsReducer,
    workspaces: workspacesReducer,
  });

  const store = configureStore({
    reducer: {
      ...persistence.reducers,
      connectionStatus: connectionStatusReducer,
      recorder: recorderReducer,
      saveStatus: saveStatusReducer,
      uploadProgress: uploadProgressReducer,
      // No action changes the demo, and it is never stored.
      demoWorkspace: () => services.demo?.workspace ?? null,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which takes seconds with 30,000 points.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        accessGuard,
        persistence.middleware,
        createOrphanCleanup(services),
        createDiagnosticsMiddleware(services),
      ),
  });

  await persistence.attachStore(store);
  startUploadQueue(store, services);
  store
    .dispatch(deleteSharedCopies())
    .catch((error) => store.dispatch(logDiagnostic('cleanup', error.message)));
  return store;
}
