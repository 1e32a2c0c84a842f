import { fireEvent, render, screen } from '@testing-library/react-native';
import { SortablePoiList } from '../../components/favourites/SortablePoiList';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { buildPoi } from '../support/builders';

// Reanimated warns that the scroll view has no native counterpart under Jest.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('a screen reader can move a POI without dragging', async () => {
  const onMove = jest.fn();
  const pois = ['Boiler', 'Capper'].map((name) => buildPoi({ name }));
  render(
    <ThemeProvider preference="light">
      <SortablePoiList pois={pois} onMove={onMove} />
    </ThemeProvider>,
  );

  fireEvent(await screen.findByLabelText('Reorder Boiler'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(onMove).toHaveBeenCalledWith(0, 1);
});
