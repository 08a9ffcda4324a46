import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'tickmark-'));

beforeAll(() => {
  writeFileSync(join(directory, 'points.csv'), 'lat,lon\n52.52,13.405\n48.86,2.35\n48.4,8.02\n');
});

afterAll(() => rmSync(directory, { recursive: true }));

function runEvaluation(...paths) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/districts/evaluateDistricts.ts', ...paths],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
}

describe('evaluate:districts', () => {
  it('writes the district and status of each point in input order', () => {
    runEvaluation('points.csv', 'output.csv');

    expect(readFileSync(join(directory, 'output.csv'), 'utf8')).toBe(
      'district_key,risk_status\n11000,no_risk\noutside,outside\n08317,risk\n',
    );
  });

  it('fails when the output path is the input path', () => {
    expect(runEvaluation('points.csv', 'points.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('would overwrite'),
    });
  });

  it('prints the usage when a path is missing', () => {
    expect(runEvaluation('points.csv')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
