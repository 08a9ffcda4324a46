// Runs the evaluation script, and through it the shipped pipeline, model and heads.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import sharp from 'sharp';

import { createRandom } from '@/scripts/classifier/training/random';
import { positionSubject } from '@/scripts/classifier/training/scenes';
import { drawEngorgedTick } from '@/scripts/classifier/training/subjects';
import { drawSoftSpot, fillScene } from '@/scripts/classifier/training/svg';

const COLORS = ['white', 'black', 'saddlebrown', 'peachpuff', 'green'];
const UNEVEN_LIGHT = drawSoftSpot('light', 'grey', 0, 'cx="40" rx="90" ry="90" opacity="0.5"');
const PLASTER = '<rect x="-30" y="-20" width="60" height="40" fill="steelblue"/>';

const random = createRandom('test');
const SCENES = {
  ...Object.fromEntries(COLORS.map((color) => [`${color}.png`, fillScene(color)])),
  ...Object.fromEntries(
    COLORS.map((color) => [`shaded-${color}.png`, fillScene(color) + UNEVEN_LIGHT]),
  ),
  'transparent.png': '',
  'plaster.png': fillScene('peachpuff') + PLASTER,
  'tick.jpg': fillScene('peachpuff') + positionSubject(random, 0.4, drawEngorgedTick(random)),
};

const directory = mkdtempSync(join(tmpdir(), 'tickmark-evaluation-'));

function writeScene([file, scene]) {
  const svg = `<svg width="400" height="400" viewBox="-50 -50 100 100">${scene}</svg>`;
  return sharp(Buffer.from(svg)).toFile(join(directory, file));
}

function evaluateFiles(files) {
  writeFileSync(join(directory, 'manifest.csv'), ['file', ...files].join('\n'));
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/classifier/evaluateClassifier.ts', 'manifest.csv', 'output.csv'],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('evaluateClassifier', () => {
  let results;

  function getLabel(file) {
    return results.find((result) => result.file === file).label;
  }

  beforeAll(async () => {
    await Promise.all(Object.entries(SCENES).map(writeScene));
    expect(evaluateFiles(Object.keys(SCENES))).toMatchObject({ status: 0 });
    results = parse(readFileSync(join(directory, 'output.csv')), { columns: true });
  });

  it('writes the file, label and confidence of each row in order', () => {
    expect(results).toEqual(
      Object.keys(SCENES).map((file) => ({
        file,
        label: expect.any(String),
        confidence: expect.stringMatching(/^[01]\.\d{4}$/),
      })),
    );
  });

  it.each([...COLORS, 'transparent'])('gives uncertain for a blank %s image', (color) => {
    expect(getLabel(`${color}.png`)).toBe('uncertain');
  });

  it.each(COLORS)('gives uncertain for an unevenly lit %s surface', (color) => {
    expect(getLabel(`shaded-${color}.png`)).toBe('uncertain');
  });

  it('gives not_tick for a sharp photo of a plaster on skin', () => {
    expect(getLabel('plaster.png')).toBe('not_tick');
  });

  it('recognises a generated scene of an engorged tick', () => {
    expect(getLabel('tick.jpg')).toBe('engorged_tick');
  });

  it('fails with the path of an unreadable image', () => {
    writeFileSync(join(directory, 'broken.jpg'), 'text');

    expect(evaluateFiles(['broken.jpg'])).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/Cannot classify .*broken\.jpg/),
    });
  });
});
