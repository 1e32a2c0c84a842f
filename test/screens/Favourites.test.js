import { fireEvent, screen } from 'expo-router/testing-library';
import { toggleFavourite } from '../../store/favourites';
import { buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';

test('a screen reader can move a favourite without dragging', async () => {
  const pois = ['Boiler', 'Capper'].map((name) => buildPoi({ name, codeValue: name }));
  const actions = pois.map((poi) => toggleFavourite(poi.id));
  await renderApp({ url: '/favourites', workspace: buildWorkspace({ pois }), actions });

  fireEvent(await screen.findByLabelText('Reorder Boiler'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  const labels = screen.getAllByLabelText(/^Reorder/).map((handle) => handle.props['aria-label']);
  expect(labels).toEqual(['Reorder Capper', 'Reorder Boiler']);
});
