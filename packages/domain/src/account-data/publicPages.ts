/** The deployed name of the HTTP function that serves the pages. */
export const PUBLIC_PAGES_FUNCTION_NAME = 'pages';

/** Store listings link to these paths, so they must not change. */
export const PUBLIC_PAGE_NAMES = ['rules', 'privacy', 'child-safety', 'contact', 'delete-account'] as const;
export type PublicPageName = (typeof PUBLIC_PAGE_NAMES)[number];

export const PUBLIC_PAGE_TITLES = {
  rules: 'Community rules',
  privacy: 'Privacy policy',
  'child-safety': 'Child safety',
  contact: 'Contact us',
  'delete-account': 'How to delete your account',
} as const satisfies Record<PublicPageName, string>;

export function getPublicPageUrl(functionsBaseUrl: string, pageName: PublicPageName): string {
  return `${functionsBaseUrl}/${PUBLIC_PAGES_FUNCTION_NAME}/${pageName}`;
}
