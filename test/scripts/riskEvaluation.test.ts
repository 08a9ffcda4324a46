import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'tickmark-'));

beforeAll(() => {
  writeFileSync(join(directory, 'points.csv'), 'lat,lon\n52.52,13.405\n48.86,2.35\n48.4,8.02\n');
});

afterAll(() => rmSync(directory, { recursive: true }));

function runEvaluation(scriptName, ...paths) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/districts/${scriptName}.ts`, ...paths],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
}

describe('evaluate:districts', () => {
  it('writes the district and status of each point in input order', () => {
    runEvaluation('evaluateDistricts', 'points.csv', 'output.csv');

    expect(readFileSync(join(directory, 'output.csv'), 'utf8')).toBe(
      'district_key,risk_status\n11000,no_risk\noutside,outside\n08317,risk\n',
    );
  });

  it('fails when the output path is the input path', () => {
    expect(runEvaluation('evaluateDistricts', 'points.csv', 'points.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('would overwrite'),
    });
  });

  it('prints the usage when a path is missing', () => {
    expect(runEvaluation('evaluateDistricts', 'points.csv')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});

describe('evaluate:localities', () => {
  it('writes each query with the districts of its first five results in input order', () => {
    writeFileSync(join(directory, 'queries.csv'), 'query\nSaarland \n79098\n"Kiel, Stadt"\n');

    runEvaluation('evaluateLocalities', 'queries.csv', 'keys.csv');

    expect(readFileSync(join(directory, 'keys.csv'), 'utf8').split('\n')).toEqual([
      'query,district_keys',
      'Saarland ,10042 10043 10041 10044 10045',
      '79098,',
      '"Kiel, Stadt",01002',
      '',
    ]);
  });
});
