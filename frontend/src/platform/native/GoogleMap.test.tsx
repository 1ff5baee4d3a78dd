import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { LIGHT_THEME } from '@/theme/theme';
import { GoogleMap, hasGoogleMapsKey } from './GoogleMap';

const markers = [
  { id: 'whitby', label: 'Whitby', coordinates: { lat: 54.49, lng: -0.61 } },
  { id: 'york', label: 'York', coordinates: { lat: 53.96, lng: -1.08 } },
  { id: 'halifax', label: 'Halifax', coordinates: { lat: 44.65, lng: -63.57 } },
];

it.each([
  ['Halifax', ['halifax']],
  ['Whitby', ['whitby', 'york']],
])('selects the places under the marker of %s', (label, expectedIds) => {
  const onSelect = jest.fn();
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <GoogleMap markers={markers} onSelect={onSelect} />
    </ThemeProvider>,
  );
  fireEvent.press(screen.getByLabelText(label));
  expect(onSelect).toHaveBeenCalledWith(expectedIds);
});

it('is not offered in a build without a key', () => {
  expect(hasGoogleMapsKey()).toBe(false);
});
