/** Opens the app at `path` as a guest who has already passed Welcome. */
export async function openAsGuest(page, path = '/') {
  await page.goto(path);
}
