// `scope` is a page or a locator. A name that is a string must match whole; a pattern may match a part.
import { readFile } from 'node:fs/promises';

const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const picture = byRole('img');
export const radio = byRole('radio');
export const tab = byRole('tab');
export const dialog = (page) => page.getByRole('dialog');

/** A text on the screen in front. The screens behind it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

// Runs in the page. On a busy machine a sliding sheet can look still, then move in mid-click.
async function untilItsSheetRests(control) {
  const isShifted = (element) =>
    Boolean(element?.isConnected) &&
    (new DOMMatrix(getComputedStyle(element).transform).f !== 0 ||
      isShifted(element.parentElement));
  const title = control.closest('[role=dialog], [aria-modal=true]')?.querySelector('h2');
  while (isShifted(title)) await new Promise(requestAnimationFrame);
}

export async function press(scope, name) {
  await button(scope, name).evaluate(untilItsSheetRests);
  await button(scope, name).click();
}

/** Answers the file chooser that a button opens, with a path or `{ name, mimeType, buffer }`. */
export async function pickFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(file);
}

export const pickPhoto = (page, buffer, source = 'Gallery') =>
  pickFile(page, source, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

/** The file that a button saves. */
export async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
