import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanText, textLength } from './text.js';

test('a letter keeps thirty stacked marks at most, whatever hides between them', () => {
  for (const marks of ['\u0301\u0316', '\u0301\u200b\u0316', '\u0301\uff9e']) {
    assert.equal(textLength(`가${marks.repeat(16_000)}나`), 32);
  }
});

test('the marks of real text are all kept', () => {
  const text = 'Việt नमस्ते น้ำ 1️⃣ 👩‍❤️‍👨 '.repeat(40).trim();
  assert.equal(cleanText(text.normalize('NFD')), text);
});

test('plain text is cleaned just as it is beside something that needs cleaning', () => {
  for (let code = 0; code <= 0xffff; code++) {
    const text = ` 가${String.fromCharCode(code)}ㄱ\n`;
    assert.equal(cleanText(text), cleanText(`\u200b${text}`));
  }
});
