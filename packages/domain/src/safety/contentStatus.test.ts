import { getScreenedStatus } from './contentStatus';

test('hidden content that is saved again does not count as its own replacement', () => {
  expect(getScreenedStatus('hidden', 'previously_hidden')).toEqual({ status: 'hidden', holdReason: null });
});

test('hidden content keeps the hold reason of its new text', () => {
  expect(getScreenedStatus('hidden', 'link')).toEqual({ status: 'hidden', holdReason: 'link' });
});
