import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TripDatesField } from './TripDatesField';

function EmptyDatesField() {
  const [value, setValue] = useState({ startDate: null, endDate: null });
  return <TripDatesField value={value} isInvalid={false} onChange={setValue} />;
}

/** The calendar of an open sheet is the last one. */
function pressDay(dayNumber) {
  fireEvent.press(screen.getAllByRole('checkbox', { name: new RegExp(`\\b${dayNumber}\\b`) }).at(-1));
}

test('after the start date field, a tap on the calendar chooses the last day', () => {
  render(<EmptyDatesField />);
  fireEvent.press(screen.getByRole('button', { name: /^Start date/ }));
  pressDay(10);
  pressDay(12);
  expect(screen.getByText('3 days')).toBeOnTheScreen();
});
