import { type Html, html } from './html';

/** Must be in the same directory as the sheets. Not every computer has a Bengali font. */
export const FONT_FILE = 'NotoSerifBengali_400Regular.ttf';

const STYLE_SHEET: Html = {
  source: `
    @font-face { font-family: Bengali; src: url(${FONT_FILE}); unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D; }
    @page { margin: 14mm; }
    body { max-width: 190mm; margin: 0 auto; padding: 4mm; color: #111; font: 10pt/1.4 Bengali, system-ui, sans-serif; }
    h2 { margin: 2em 0 0.4em; border-bottom: 2px solid; }
    h3 { margin: 1.4em 0 0.3em; }
    h2, h3 { break-after: avoid; }
    p { margin: 0.35em 0; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 0.2em 0.5em; border-bottom: 1px solid #ccc; text-align: left; }
    tr, .row { break-inside: avoid; }
    [lang='bn'] { font-size: 13pt; }
    .row { display: grid; grid-template-columns: 26mm 1fr 1fr 30mm; gap: 3mm; align-items: center; padding: 1mm 0; border-bottom: 1px solid #ccc; }
    small { display: block; color: #555; font-size: 8pt; }
    code { font-size: 8pt; }
  `,
};

export function renderPage(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Ektu review sheet: ${title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        <p>
          <b>To check:</b> mark anything that is misspelled, unnatural, mistranslated or untrue, and
          any wrong option that could also be right. The romanization spells the sound: <i>ô</i> as
          in “law”, <i>ê</i> as in “cat”, a dot for ট, ড and ড়, and a tilde for nasal vowels. A line
          that names no region is used in both.
        </p>
        <p>
          <b>To record:</b> say the line once, clearly and a little slowly, in a quiet room. Save it
          under the name on its right, in any audio format. A name that appears twice needs only one
          recording.
        </p>
        ${body}
      </body>
    </html>`;
}
