import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { renderWithServices } from '../../test/renderWithServices';
import { AppFrame } from './AppFrame';
import { Button } from './Button';
import { confirmAction, ConfirmDialogHost } from './ConfirmDialog';
import { FormTextField } from './FormTextField';
import { LocationPermissionSheet } from './LocationPermissionSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

afterEach(() => jest.restoreAllMocks());

test('an open sheet takes the hardware Back button on Android only', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen onClose={onClose} title="Filters" />);
  addListener.mock.calls.forEach(([, handleBack]) => handleBack());
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  render(<ConfirmDialogHost />);
  let confirmation;
  act(() => void (confirmation = confirmAction({ title: 'Delete this trip?', confirmLabel: 'Delete' })));
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await confirmation).toBe(expected);
});

test('after a denial the location sheet opens Settings', async () => {
  const location = { getPermission: async () => 'denied', getPosition: jest.fn() };
  const { platform } = renderWithServices(<LocationPermissionSheet isOpen onClose={() => {}} />, {
    platform: { location },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(platform.links.openSettings).toHaveBeenCalled());
});

test('a form field shows its own message when the schema rejects the value', async () => {
  function NameForm() {
    const resolver = zodResolver(z.object({ name: z.string().min(2) }));
    const { control, trigger } = useForm({ resolver, defaultValues: { name: '' } });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" invalidMessage="Enter a name" />
        <Button label="Save" onPress={trigger} />
      </>
    );
  }
  render(<NameForm />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});

test('the app starts again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Content() {
    if (isFailing) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  render(
    <AppFrame>
      <Content />
    </AppFrame>,
  );
  const restartButton = await screen.findByRole('button', { name: 'Start again' });
  isFailing = false;
  fireEvent.press(restartButton);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
