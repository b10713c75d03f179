import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { getUserStorageKey, writeStoredValue } from '../../services/storage';
import { PlaceCover } from './PlaceCover';

jest.mock('firebase/firestore', () => ({}));

const PLACE = { id: 'park', category: 'park', cover: { source: 'member', photoId: 'photo' } };
const auth = { authStateReady: async () => {}, currentUser: { getIdToken: async () => 'token' } };

test.each([
  [[], undefined],
  [['blocked'], { Authorization: 'Bearer token' }],
])(
  'with the hidden members %j, the cover is requested with the headers %j',
  async (hiddenUserIds, expectedHeaders) => {
    await signInTestUser();
    await writeStoredValue(getUserStorageKey('test-user', 'hiddenUsers'), { hiddenUserIds });
    renderWithServices(<PlaceCover place={PLACE} />, { auth });
    await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual(expectedHeaders));
  },
);
