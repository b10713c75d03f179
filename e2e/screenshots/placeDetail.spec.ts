import { createReviewTotals } from '../../packages/domain/test/placeFixtures';
import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { LONG_NOTE, LONG_PLACE_NAMES, MULTILINGUAL_TEXTS } from '../support/longText';
import { failGetPlace, storePlace } from '../support/placeDetail';
import { expect, test } from '../support/test';

const REVIEWED_PLACE = {
  name: 'Koret Children’s Quarter',
  sourceId: 'way/1',
  address: '320 Bowling Green Drive',
  description: 'Concrete slides, a climbing net and a separate sandy area for toddlers, beside the carousel.',
  openingHours: 'Tu-Fr 09:00-12:30,13:30-19:00; Sa-Su 08:00-20:00',
  reviewTotals: { reviewCount: 32, scoreSum: 150, safetySum: 147, cleanlinessSum: 134, kidFunSum: 157 },
  sourceAmenities: { free_entry: true, toilets: true, indoor: false },
  amenityVotes: {
    stroller_friendly: { yesCount: 14, noCount: 0, lastVotedAt: Date.now() },
    fenced: { yesCount: 2, noCount: 2, lastVotedAt: Date.now() },
  },
};

async function scrollToHeading(page, name) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('place detail', async ({ page }) => {
  const children = [{ ageBand: '3-5', interests: [], needs: ['stroller_friendly', 'changing_table'] }];
  await openAsMember(page, await createMember({ children }), await storePlace(REVIEWED_PLACE));
  await expect(page.getByText('32 reviews').first()).toBeVisible();
  await captureScreen(page, 'place-detail');
  await scrollToHeading(page, 'Opening hours');
  await captureScreen(page, 'place-detail-hours');
  await page.context().setOffline(true);
  await scrollToHeading(page, REVIEWED_PLACE.name);
  await captureScreen(page, 'place-detail-offline');
});

test('place detail without reviews, for a guest', async ({ page }) => {
  const name = 'Museo Nacional de Ciencias Naturales y Jardín de Piedras 国立科学博物館';
  await openAsGuest(page, await storePlace({ name, category: 'museum', locality: 'Madrid' }));
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await captureScreen(page, 'place-detail-new');
});

test('place detail with long text', async ({ page }) => {
  const path = await storePlace({
    ...REVIEWED_PLACE,
    name: LONG_PLACE_NAMES[0],
    address: 'Unit 14b, The Old Coach House, Upper Stable Yard, 1187 Inverleith Terrace Lane',
    locality: LONG_PLACE_NAMES[1],
    description: [LONG_NOTE, ...MULTILINGUAL_TEXTS].join('\n'),
    reviewTotals: createReviewTotals(56_789, 12_345),
    amenityVotes: { stroller_friendly: { yesCount: 11_234, noCount: 1_111, lastVotedAt: Date.now() } },
  });
  await openAsGuest(page, path);
  await expect(page.getByText('12,345 reviews').first()).toBeVisible();
  await captureScreen(page, 'place-detail-long');
});

test('place detail awaiting approval', async ({ page }) => {
  const member = await createMember();
  const proposal = { name: 'Duck Pond Green', category: 'park', source: 'member', status: 'pending_review' };
  await openAsMember(page, member, await storePlace({ ...proposal, createdBy: member.id }));
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();
  await captureScreen(page, 'place-detail-pending');
});

test('place detail without data', async ({ page }) => {
  await openAsGuest(page, '/places/unknown');
  await expect(page.getByText('This place isn’t listed')).toBeVisible();
  await captureScreen(page, 'place-detail-missing');

  await failGetPlace(page);
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'place-detail-error');

  await page.route('**/getPlace', () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'place-detail-loading');
});
