import { render, screen } from '@testing-library/react-native';
import Star from 'lucide-react-native/icons/star';
import { Dimensions } from 'react-native';
import { Scene } from '../illustrations/Scene';
import { EmptyState } from './EmptyState';
import { InlineIcon } from './InlineIcon';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test.each([
  [1.35, 1],
  [2, 0],
])('at a font scale of %d an empty state has %d pictures', (fontScale, expectedCount) => {
  setFontScale(fontScale);
  render(<EmptyState title="Nothing saved yet" />);
  expect(screen.UNSAFE_queryAllByType(Scene)).toHaveLength(expectedCount);
});

test.each([1, 2])('at a font scale of %d a row shows its action once', (fontScale) => {
  setFontScale(fontScale);
  render(<ListRow title="Two Wheels replied" action={<Tag label="New" />} />);
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test.each([
  [1, 10],
  [1.5, 15],
  [3, 16],
])('at a font scale of %d an inline icon of size 10 has size %d', (fontScale, expectedSize) => {
  setFontScale(fontScale);
  render(<InlineIcon icon={Star} size={10} />);
  expect(screen.UNSAFE_getByType(Star).props.size).toBe(expectedSize);
});
