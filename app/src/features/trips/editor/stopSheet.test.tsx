import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createTestTrip } from '../../../../../packages/domain/test/tripFixtures';
import { renderWithServices } from '../../../../test/renderWithServices';
import { signInTestUser } from '../../../../test/signInTestUser';
import { SPACING } from '../../../theme/tokens';
import { StopSheet } from './StopSheet';

const NOTE_TOP = 400;
const NOTE_HEIGHT = 120;
const VISIBLE_HEIGHT = 250;

test('the focused note scrolls above the keyboard', async () => {
  useKeyboardState.mockImplementation((selectState) => selectState({ isVisible: true, height: 300 }));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onMeasure) => onMeasure(0, NOTE_TOP, 390, NOTE_HEIGHT),
  });
  const { trip } = createTestTrip([1]);
  await signInTestUser();
  renderWithServices(<StopSheet trip={trip} stop={Object.values(trip.stops)[0]} extraActions={[]} />);

  await screen.findByLabelText('Note');
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: VISIBLE_HEIGHT } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: NOTE_TOP + NOTE_HEIGHT + SPACING.xxl - VISIBLE_HEIGHT,
  });
});
