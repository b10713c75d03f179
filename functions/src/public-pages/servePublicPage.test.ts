import { PUBLIC_PAGE_NAMES } from '@kinroam/domain/account-data';
import { COMMUNITY_RULES } from '@kinroam/domain/accounts';
import { servePublicPage } from './servePublicPage';

function requestPage(path, contactEmail = 'help@kinroam.test') {
  const response = { status: jest.fn().mockReturnThis(), set: jest.fn().mockReturnThis(), send: jest.fn() };
  const settings = {
    contactEmail,
    operatorName: 'Fog & Oatcakes Ltd',
    functionsBaseUrl: 'https://functions.test',
  };
  servePublicPage(settings, { path }, response);
  return { statusCode: response.status.mock.calls[0][0], markup: response.send.mock.calls[0][0] };
}

test.each(PUBLIC_PAGE_NAMES)('the page "%s" links to the configured contact', (pageName) => {
  expect(requestPage(`/${pageName}`)).toEqual({
    statusCode: 200,
    markup: expect.stringContaining('href="mailto:help@kinroam.test"'),
  });
});

test.each(PUBLIC_PAGE_NAMES)('the page "%s" names the operator', (pageName) => {
  expect(requestPage(`/${pageName}`).markup).toContain('Fog &amp; Oatcakes Ltd');
});

test('a trailing slash is ignored', () => {
  expect(requestPage('/privacy/').statusCode).toBe(200);
});

test('the rules page has the rules that members accept', () => {
  const { markup } = requestPage('/rules');
  for (const { body } of Object.values(COMMUNITY_RULES)) expect(markup).toContain(body);
});

test.each(['/', '/terms', '/constructor'])('the path "%s" gives 404 with links to the pages', (path) => {
  expect(requestPage(path)).toEqual({
    statusCode: 404,
    markup: expect.stringContaining('href="https://functions.test/pages/privacy"'),
  });
});

test('the contact address is escaped', () => {
  expect(requestPage('/contact', '"><b>@kinroam.test').markup).not.toContain('<b>');
});
