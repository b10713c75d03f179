import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`<p title="${'"x"'}">${'<b>Tom & Jo</b>'}</p>`.markup).toBe(
    '<p title="&quot;x&quot;">&lt;b&gt;Tom &amp; Jo&lt;/b&gt;</p>',
  );
});

test('embeds nested templates without escaping them again', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);
  expect(html`<p>${items}</p>`.markup).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
});
