import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { inRoot, listFiles, root } from './lib/project.js';

const pages = listFiles([
  ...readdirSync(root).filter((name) => name.endsWith('.md')),
  'docs',
]).filter((file) => file.endsWith('.md'));

const proseOf = (file) => readFileSync(file, 'utf8').replace(/^```[^]*?^```/gm, '');

/** The anchor that GitHub gives a heading. */
const anchorOf = (heading) =>
  heading
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');

const anchorsOf = (file) =>
  [...proseOf(file).matchAll(/^#+ (.+)/gm)].map(([, text]) => anchorOf(text));

const links = pages.flatMap((page) =>
  [...proseOf(page).matchAll(/\]\((?!https?:)([^)#]*)(?:#([^)]*))?\)/g)].map(
    ([text, to, anchor]) => ({
      page,
      text,
      anchor,
      target: to ? path.resolve(path.dirname(page), to) : page,
    }),
  ),
);

test('every link in the docs leads to a file and a heading that exist', () => {
  assert(links.length > 0);
  const broken = links.filter(
    ({ target, anchor }) => !existsSync(target) || (anchor && !anchorsOf(target).includes(anchor)),
  );
  assert.deepEqual(
    broken.map(({ page, text }) => `${path.relative(root, page)}: ${text}`),
    [],
  );
});

test('the README lists every page, and every picture is on a page', () => {
  const isReached = (file) =>
    links.some(
      ({ page, target }) =>
        target === file && (page === inRoot('README.md') || file.endsWith('.png')),
    );
  const lost = listFiles(['docs']).filter((file) => !isReached(file));
  assert.deepEqual(
    lost.map((file) => path.relative(root, file)),
    [],
  );
});
