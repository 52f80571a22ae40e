import type { FlyerContent } from '@wind-band/contract/flyer-generator';
import sharp from 'sharp';
import { classicTemplate } from '../templates/classic';
import { popTemplate } from '../templates/pop';
import { listRegions } from '../templates/regions';
import { sakuraTemplate } from '../templates/sakura';
import type { FlyerTemplate } from '../templates/template';
import { buildFlyerText } from './flyer-text';
import { SERIF } from './fonts';
import { PAGE_WIDTH, type Region } from './layout';
import { replaceMissingCharacters } from './missing-characters';
import { typesetRegions } from './typesetting';

const TEMPLATES = Object.entries({ classic: classicTemplate, pop: popTemplate, sakura: sakuraTemplate });

function buildContent(values: Partial<FlyerContent>): FlyerContent {
  const emptyTexts = { groupName: '', subtitle: '', venue: '', admissionNote: '', pieces: '', note: '' };
  return { ...emptyTexts, title: '定期演奏会', date: '2027-12-26', doorsTime: '13:30', startTime: '14:00', ...values };
}

function buildText(values: Partial<FlyerContent>) {
  return buildFlyerText(buildContent(values), 'en', (text) => [text]);
}

async function drawRegions(template: FlyerTemplate, regions: Region[]): Promise<Buffer> {
  return Buffer.from(await typesetRegions(regions, await template.style.displayFont.loadFonts()));
}

async function countPixelsOutsideRegions(template: FlyerTemplate, regions: Region[]): Promise<number> {
  const opacities = await sharp(await drawRegions(template, regions))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  for (const { left, top, width, height } of regions) {
    for (let y = top; y < top + height; y += 1) opacities.fill(0, y * PAGE_WIDTH + left, y * PAGE_WIDTH + left + width);
  }
  return opacities.filter((opacity) => opacity > 0).length;
}

test.each(TEMPLATES)('%s keeps a long title and 30 pieces within their regions', async (_name, template) => {
  const text = buildText({
    groupName: '青葉学園青葉大学附属第二高等学校・中学校吹奏楽部'.repeat(3),
    title: '創部50周年記念 半世紀の感謝を込めて贈る特別演奏会'.repeat(7),
    venue: 'W'.repeat(80),
    pieces: '交響詩「ローマの祭り」より／レスピーギ\n'.repeat(30),
    note: '後援：青葉市教育委員会、'.repeat(25),
  });

  expect(await countPixelsOutsideRegions(template, listRegions(template, text))).toBe(0);
});

test.each(TEMPLATES)('%s prints a group name of 26 characters on one line', async (_name, template) => {
  const [groupNameRegion] = listRegions(template, buildText({ groupName: '校'.repeat(26) }));

  const { info } = await sharp(await drawRegions(template, [groupNameRegion]))
    .trim()
    .toBuffer({ resolveWithObject: true });

  // Two lines would nearly fill the region.
  expect(info.height).toBeLessThan(0.7 * groupNameRegion.height);
});

test.each([
  ['第25回定期演奏会', ['第25回', '定期演奏会']],
  ['クリスマスコンサート', ['クリスマス', 'コンサート']],
  ['演奏会〜春の響き〜', ['演奏会', '〜春の響き〜']],
  ['1〜3年生', ['1〜3年生']],
])('splits the title %s into phrases', (title, expectedPhrases) => {
  expect(buildText({ title }).title).toEqual([expectedPhrases]);
});

test.each([
  ['宝島／和泉宏隆', { title: '宝島', composer: '和泉宏隆' }],
  ['First Suite / Holst', { title: 'First Suite', composer: 'Holst' }],
  ['6/8のマーチ', { title: '6/8のマーチ', composer: '' }],
])('parses the piece %s', (pieces, expectedPiece) => {
  expect(buildText({ pieces }).pieces).toEqual([expectedPiece]);
});

test.each([
  ['𠮷田・髙﨑 ♪', '𠮷田・髙﨑 ♪', []],
  ['演奏会🎺', '演奏会', ['🎺']],
  ['Dvořák', 'Dvorák', ['ř']],
])('prints %s as %s', async (title, expectedTitle, missingCharacters) => {
  expect(await replaceMissingCharacters(buildContent({ title }), await SERIF.loadFonts())).toMatchObject({
    printableContent: { title: expectedTitle },
    missingCharacters,
  });
});
