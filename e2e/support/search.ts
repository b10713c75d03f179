import { openAsGuest } from './accounts';

const LABEL = 'Search a place or city';

/** Opens the map's search, and resolves to its dialog and field. */
export async function openSearch(page) {
  await page.getByRole('button', { name: LABEL }).click();
  const dialog = page.getByRole('dialog', { name: 'Search' });
  return { dialog, field: dialog.getByRole('textbox', { name: LABEL }) };
}

export async function openSearchAsGuest(page) {
  await openAsGuest(page);
  return openSearch(page);
}
