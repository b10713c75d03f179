import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../test/renderWithServices';
import { signInTestUser } from '../../../../test/signInTestUser';
import { HiddenComments } from './HiddenComments';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../safety/useDisplayName', () => ({ useDisplayName: () => 'Two Wheels' }));

const COMMENT = {
  id: 'comment',
  postId: 'post',
  authorId: 'blocked',
  text: 'Rude',
  status: 'visible',
  createdAt: 1,
  editedAt: null,
};

async function renderComments(authorId) {
  await signInTestUser();
  renderWithServices(<HiddenComments post={{ authorId }} comments={[COMMENT]} />);
}

test('the author of the post sees a hidden comment only on request', async () => {
  await renderComments('test-user');
  expect(screen.queryByText('Rude')).toBeNull();
  fireEvent.press(screen.getByText('Show hidden comments'));
  expect(await screen.findByText('Rude')).toBeOnTheScreen();
});

test('any other reader is not told of it', async () => {
  await renderComments('third-member');
  expect(screen.queryByText('Show hidden comments')).toBeNull();
});
