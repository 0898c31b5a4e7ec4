import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import sharp from 'sharp';
import { builtInDesigns } from '@contract/modules/cards/designs';
import { cardLimits } from '@contract/modules/cards/limits';

// The app is no ES module package, so its files have to be required.
const fromApp = createRequire(new URL('../mobile/features/cards/', import.meta.url));
const { cardFonts, cardSvg, fontFaces, layOutWords, pictureSvg } = fromApp('./designs/card.ts');

extend([a11y]);

const fontFile = (path) => `data:font/ttf;base64,${readFileSync(`node_modules/@expo-google-fonts/${path}`, 'base64')}`;
const fonts = {
  [cardFonts.headline]: fontFile('fraunces/600SemiBold_Italic/Fraunces_600SemiBold_Italic.ttf'),
  [cardFonts.text]: fontFile('nunito/600SemiBold/Nunito_600SemiBold.ttf'),
};

const looks = Object.keys(builtInDesigns).map((design) => ({ design, artwork: null }));
const long =
  'When the lift broke down on Friday you carried every single tray up three floors, kept everybody laughing, and still found time to sit with Mrs Huber. Nobody asked you to, and you never mentioned it afterwards. I noticed, and so did the whole ward. It is a real joy to have you on our team. Thank you!';
const words = { headline: 'Thank you', message: long, byline: 'For Joana Ferreira · from Anna Keller', value: null };

async function show(page, cards, css = '') {
  const drawn = cards.map(([look, changes]) => cardSvg(look, { ...words, ...changes }, { fonts: {} }));
  await page.setContent(`<style>${fontFaces(fonts)}${css}</style>${drawn.join('')}`);
  await page.evaluate(() => document.fonts.ready);
}

/** A text file is read for its headlines, since importing it would load the app. */
function headlinesIn(language) {
  const source = readFileSync(`mobile/features/cards/locales/${language}.ts`, 'utf8');
  return Object.fromEntries(
    [...source.matchAll(/'headline\.(\w+)': '(.+)'/g)].map(([, design, text]) => [design, text]),
  );
}

test('any message and every headline stays inside its text area, in type that can be read', async ({ page }) => {
  const filled = (piece) => [...piece.repeat(300)].slice(0, 300).join('');
  const messages = [
    long,
    ...['W', '🎉', 'a\n', 'ÄÖÜ ', 'Щедро ', 'Donaudampfschifffahrtsgesellschaft ', 'شكرا '].map(filled),
  ];
  const headlines = ['en', 'de', 'fr', 'it', 'pt'].flatMap((language) => Object.values(headlinesIn(language)));
  expect(headlines).toHaveLength(5 * looks.length);
  const names = { byline: `For ${'Maximiliane Wyss-Hämmerli, '.repeat(9)}`, value: 'Verantwortungsbewusstsein, Mut' };
  const smallest = { design: 'own', artwork: { textArea: { x: 0, y: 0, ...cardLimits.textArea }, ink: 'dark' } };

  for (const [look, area, leastSize] of [
    [looks[1], { left: 24, right: 576, top: 440, bottom: 830 }, 14],
    [smallest, { left: 0, right: 450, top: 0, bottom: 336 }, 12],
  ]) {
    const changes = [
      ...messages.map((message) => ({ message, ...names })),
      ...headlines.map((headline) => ({ headline })),
    ];
    await show(
      page,
      changes.map((change) => [look, change]),
    );
    const cards = await page.$$eval('svg', (svgs) =>
      svgs.map((svg) =>
        [...svg.querySelectorAll('text')].map((text) => {
          const { x, y, width, height } = text.getBBox();
          const size = Number(text.getAttribute('font-size'));
          return { text: text.textContent, size, left: x, right: x + width, top: y, bottom: y + height };
        }),
      ),
    );
    const strays = cards
      .flat()
      .filter(
        (line) =>
          line.left < area.left ||
          line.right > area.right ||
          line.top < area.top ||
          line.bottom > area.bottom ||
          line.size < leastSize,
      );
    expect(strays).toEqual([]);
    const bare = (text) => text.replace(/\s/g, '');
    messages.forEach((message, index) =>
      expect(bare(cards[index].map(({ text }) => text).join(''))).toContain(bare(message)),
    );
  }
});

test('all lettering has a contrast of 4.5 with the picture behind it', async () => {
  for (const look of looks) {
    const pixels = await sharp(Buffer.from(pictureSvg(look)))
      .removeAlpha()
      .raw()
      .toBuffer();
    const contrasts = layOutWords(look, { ...words, value: 'Kindness' }).flatMap(({ y, fontSize, fill }) =>
      [100, 300, 500].map((x) => {
        const [r, g, b] = pixels.subarray((Math.round(y - fontSize / 3) * 600 + x) * 3);
        return colord({ r, g, b }).contrast(fill);
      }),
    );
    expect(Math.min(...contrasts), look.design).toBeGreaterThanOrEqual(4.5);
  }
});

test('draws the sheet of designs for the docs', async ({ page }, info) => {
  const headlines = headlinesIn('en');
  const messages = [
    { message: 'You made my day.', value: 'Kindness' },
    { message: long },
    { message: 'Simply the best 🎉👏🏽\nMerci vielmal ❤️🌻🇨🇭' },
  ];
  const cards = looks.flatMap((look) =>
    messages.map((message) => [look, { ...message, headline: headlines[look.design] }]),
  );
  await page.setViewportSize({ width: 9 * 260 + 10, height: 4 * 360 + 10 });
  await show(
    page,
    cards,
    'body{display:flex;flex-wrap:wrap;margin:5px;background:#DDE1EE}svg{width:250px;height:350px;margin:5px;border-radius:10px}',
  );
  const { size } = await sharp(await page.screenshot())
    .webp({ quality: 86 })
    .toFile(process.env.CARD_SHEET ?? info.outputPath('card-designs.webp'));
  expect(size).toBeGreaterThan(100_000);
});
