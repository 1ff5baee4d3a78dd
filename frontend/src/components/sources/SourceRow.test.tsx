import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import '@/i18n';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { SourceRow } from './SourceRow';

it('shows the text of an untitled source', () => {
  render(<SourceRow source={{ text: 'p. 219, MVR 630:21' }} />, { wrapper: AppThemeProvider });
  expect(screen.getByText('p. 219, MVR 630:21')).toBeOnTheScreen();
});
