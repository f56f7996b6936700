import { makeJpeg } from '../../services/api/test/cast.js';

/** A generated JPEG in the shape that Playwright's `setFiles` takes. */
export const photoFile = async (width = 800, height = 600) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await makeJpeg(width, height),
});

/** Clicks a button that opens the photo picker, and picks `files` (one generated photo if none). */
export async function pickPhotos(button, files) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files ?? (await photoFile()));
}
