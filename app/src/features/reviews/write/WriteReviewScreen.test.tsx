import { OperationError } from '@kinroam/domain/callable';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../../test/renderWithServices';
import { signInTestUser } from '../../../../test/signInTestUser';
import { WriteReviewScreen } from './WriteReviewScreen';

const getReviewOverview = () => ({
  latestReviews: [],
  photoPage: { photos: [], nextCursor: null },
  ownReview: null,
  ownAmenityAnswers: {},
});

async function renderForm(functions) {
  await signInTestUser();
  renderWithServices(<WriteReviewScreen />, {
    routeParams: { placeId: 'place' },
    platform: { photos: {} },
    functions,
  });
  await screen.findByLabelText('Your review');
}

const getPostButton = () => screen.getByLabelText('Post');

test('offline, the form opens and posting is disabled with a notice', async () => {
  onlineManager.setOnline(false);

  await renderForm({});

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(getPostButton()).toBeDisabled();
});

test('a form that opened offline shows the existing review once it loads', async () => {
  const text = 'A calm and shady place for a picnic.';
  const ownReview = {
    id: 'review',
    placeId: 'place',
    author: { type: 'member', id: 'test-user', displayName: 'Fog and Oatcakes' },
    score: 4,
    safety: 4,
    cleanliness: 4,
    kidFun: 4,
    text,
    childAgeBands: [],
    photoIds: [],
    status: 'visible',
    createdAt: 0,
    editedAt: null,
  };
  const functions = {};
  onlineManager.setOnline(false);
  await renderForm(functions);

  functions.getReviewOverview = () => ({ ...getReviewOverview(), ownReview });
  act(() => onlineManager.setOnline(true));

  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
});

test('an incomplete review is not sent, and each gap is marked', async () => {
  const saveReview = jest.fn();
  await renderForm({ getReviewOverview, saveReview });

  fireEvent.press(getPostButton());

  expect(await screen.findAllByText('Choose from 1 to 5 stars.')).toHaveLength(4);
  expect(saveReview).not.toHaveBeenCalled();
});

test('after a failure, posting again repeats the same request', async () => {
  const saveReview = jest.fn(() => {
    throw new OperationError('timeout', 'No response.');
  });
  await renderForm({ getReviewOverview, saveReview });
  for (const label of ['Overall', 'Safety', 'Cleanliness', 'Kid fun'])
    fireEvent.press(screen.getByLabelText(`${label}, 4 stars`));
  fireEvent.changeText(screen.getByLabelText('Your review'), 'A calm and shady place for a picnic.');
  fireEvent.press(getPostButton());
  await screen.findByText(/taking too long/);

  fireEvent.press(getPostButton());

  await waitFor(() => expect(saveReview).toHaveBeenCalledTimes(2));
  expect(saveReview.mock.calls[1]).toEqual(saveReview.mock.calls[0]);
});
