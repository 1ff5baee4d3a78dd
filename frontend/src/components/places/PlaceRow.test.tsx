import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import '@/i18n';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { PlaceRow } from './PlaceRow';

it.each([
  ['Buenos Aires, Argentina', 'Argentina'],
  ['Buenos Aires,,Argentina', 'Written as “Buenos Aires,,Argentina”'],
])('describes the place "%s" as: %s', (name, expectedDetail) => {
  const place = { name, coordinates: { lat: -34.6, lng: -58.4 } };
  render(<PlaceRow place={place} />, { wrapper: AppThemeProvider });
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});
