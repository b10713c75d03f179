import { CATEGORIES } from '@kinroam/domain/places';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { CATEGORY_ICONS } from '../src/components/vocabularyIcons';
import { CATEGORY_ICON_MARKUP } from './categoryIcons';

test.each(CATEGORIES)('the map page and the app draw the same icon for %s', (category) => {
  const CategoryIcon = CATEGORY_ICONS[category];
  render(<CategoryIcon />);
  const appPaths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
  const pagePaths = [...CATEGORY_ICON_MARKUP[category].matchAll(/ d="([^"]+)"/g)].map(([, path]) => path);
  expect(pagePaths).toEqual(appPaths);
});
