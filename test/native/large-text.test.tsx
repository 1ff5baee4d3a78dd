import { expect, it, jest } from '@jest/globals';
import { buildPerson } from '@kinbough/test/support/awkward-families';
import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { Toolbar } from '@/components/charts/editor/Toolbar';
import { Comparison } from '@/components/compare/Comparison';
import { PeopleTableRow } from '@/components/people/PeopleTableRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow } from '@/components/ui/FigureRow';
import '@/i18n';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

// An avatar needs an open tree for its portrait.
jest.mock('@/components/people/Avatar', () => ({ Avatar: () => null }));

function renderAtDoubleTextSize(element, width = 390) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 2 } });
  render(element, { wrapper: AppThemeProvider });
}

it.each([
  [320, 1],
  [430, 1.3],
])('limits toolbar labels in a window %d wide to a scale of %d', (width, expectedScale) => {
  renderAtDoubleTextSize(<Toolbar />, width);
  expect(screen.getByText('Insert')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('labels the sides of each compared fact', () => {
  const rows = ['Birth', 'Death'].map((label) => ({ key: label, label }));
  renderAtDoubleTextSize(<Comparison leftTitle="Ours" rightTitle="Theirs" rows={rows} />);
  expect(screen.getAllByText('Theirs')).toHaveLength(2);
});

it("replaces a person's date columns with one line", () => {
  const person = buildPerson('ana', 'Ana/Test', 'f', { birth: '1850', death: '1901' });
  renderAtDoubleTextSize(<PeopleTableRow person={person} />);
  expect(screen.getByText('1850–1901')).toBeOnTheScreen();
});

it.each([
  [320, undefined],
  [430, 'row'],
])('gives a figure row in a window %d wide the flexDirection %s', (width, expectedDirection) => {
  renderAtDoubleTextSize(<FigureRow leading={<Text>1</Text>} />, width);
  expect(screen.root.props.style.flexDirection).toBe(expectedDirection);
});

it('lets an empty state scroll', () => {
  renderAtDoubleTextSize(<EmptyState icon="people-outline" title="Nobody yet" />);
  expect(screen.root.type).toBe('RCTScrollView');
});
