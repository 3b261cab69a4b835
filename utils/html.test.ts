import { html } from './html';

test('escapes text and attribute values', () => {
  expect(html`${`<b a="1" b='2'>&amp;`}`.markup).toBe(
    '&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;amp;',
  );
});

test('escapes the text of nested templates once', () => {
  expect(html`${['a&b', 'c'].map((text) => html`<i>${text}</i>`)}`.markup).toBe(
    '<i>a&amp;b</i><i>c</i>',
  );
});

test('omits absent values', () => {
  expect(html`${null}${undefined}${false}`.markup).toBe('');
});
