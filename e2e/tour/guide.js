// Takes a page through the stops of a tour, in either language.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

// The app's imports have no extensions, which Playwright resolves only under `require`.
const { strings } = createRequire(import.meta.url)('../../apps/mobile/src/i18n/strings');

export const LANGUAGES = ['ko', 'en'];

export const STRING_GROUPS = Object.keys(strings);

// Read as text, since importing it would bring in every screen.
const routesSource = readFileSync('apps/mobile/src/navigation/routes.js', 'utf8');

/** Each route's path, by its name. */
export const ROUTE_PATHS = Object.fromEntries(
  [...routesSource.matchAll(/name: '(\w+)',\s+path: '(.+?)'/g)].map((match) => match.slice(1)),
);

export const addressOf = (route, params) =>
  `/app/${route ? ROUTE_PATHS[route].replace(/:(\w+)/g, (_, name) => params[name]) : ''}`;

/** What a stop may do on `page`. Controls are named by their string's key. */
function handsOn(page, language, inspect) {
  function t(key, values) {
    const wordings = key.split('.').reduce((group, name) => group[name], strings);
    return wordings[LANGUAGES.indexOf(language)].replace(/{{(\w+)}}/g, (_, name) => values[name]);
  }

  const find = (role, key, values) => page.getByRole(role, { name: t(key, values) }).last();
  const press = (key, values) =>
    page
      .getByRole('button', { name: t(key, values), exact: true })
      .first()
      .click();

  /** Inspects the page once it has loaded and stopped moving. */
  async function see(name) {
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(find('progressbar', 'common.loading')).toBeHidden();
    await page.evaluate(async () => {
      const finite = ({ effect }) => effect.getComputedTiming().endTime !== Infinity;
      const animations = document.getAnimations().filter(finite);
      await Promise.allSettled([document.fonts.ready, ...animations.map((at) => at.finished)]);
    });
    await inspect(name);
  }

  /** Inspects the sheet or dialog that is opening, and closes it. */
  async function seeOverlay(name) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await see(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function peek(key, values) {
    await press(key, values);
    await seeOverlay(key);
  }

  async function seeTabs(...keys) {
    for (const key of keys) {
      await find('tab', key).click();
      await see(key);
    }
  }

  return { page, language, t, find, press, see, seeOverlay, peek, seeTabs };
}

/** Calls `inspect(name)` at every screen, step, sheet and dialog of `stops`. */
export async function takeTour({ page, language, scene, stops, inspect }) {
  await page.evaluate(
    (chosen) => localStorage.setItem('ilson.device.language', JSON.stringify(chosen)),
    language,
  );
  for (const { route, name = route, params, explore } of stops) {
    const hands = handsOn(page, language, (part) => inspect(part ? `${name} ${part}` : name));
    await page.goto(addressOf(route, params?.(scene)));
    await hands.see();
    await explore?.(hands, scene);
  }
}
