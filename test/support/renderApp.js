// Renders the whole app, with its real routes and store, on fake services.
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppProviders, loadApp } from '../../start';
import { flushState } from '../../store/saveStatus';
import { createFakeServices } from '../fakes/services';
import { createTestStore } from './store';

/** `workspace` and `actions` set the stored state that the app starts from. */
export async function renderApp({
  url = '/',
  services = createFakeServices(),
  workspace,
  actions,
} = {}) {
  if (workspace || actions) {
    const store = await createTestStore({ services, workspace, actions });
    await store.dispatch(flushState());
  }
  const initialLoad = loadApp(services);
  const wrapper = ({ children }) => (
    <AppProviders services={services} initialLoad={initialLoad}>
      {children}
    </AppProviders>
  );
  renderRouter('./app', { initialUrl: url, wrapper });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}
