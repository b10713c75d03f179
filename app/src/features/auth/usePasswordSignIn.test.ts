import { act } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { renderHookWithServices } from '../../../test/renderWithServices';
import { usePasswordSignIn } from './usePasswordSignIn';

jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
}));

test('signing up with a registered address and another password says that the address is in use', async () => {
  createUserWithEmailAndPassword.mockRejectedValue(new FirebaseError('auth/email-already-in-use', 'In use.'));
  signInWithEmailAndPassword.mockRejectedValue(new FirebaseError('auth/invalid-credential', 'Invalid.'));
  const { result, unmount } = renderHookWithServices(() => usePasswordSignIn('signUp'));
  await act(async () => {
    const request = result.current.mutateAsync({ email: 'ana@kinroam.test', password: 'another password' });
    await expect(request).rejects.toMatchObject({ reason: 'email_in_use' });
  });
  unmount();
});
