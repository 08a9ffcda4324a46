// Fits the heads on one manifest, calibrates them on another and writes them to assets/model.
import { writeFile } from 'node:fs/promises';

import { stringify } from 'csv-stringify/sync';

import { sharpImageDependencies } from '@/dev/node/sharpImages';
import { extractFeatures, type RunInference } from '@/lib/classifier/extractFeatures';
import { readInputPixels } from '@/lib/classifier/readInputPixels';
import { convertToFeatures } from '@/lib/domain/classifier/heads';
import { findPhotoDefect } from '@/lib/domain/classifier/photoDefect';
import { computePhotoStatistics } from '@/lib/domain/classifier/photoStatistics';
import { VIEWS } from '@/lib/domain/classifier/views';
import { runCommand } from '@/scripts/command';

import { formatMetrics } from './metrics';
import { mapWithInference } from './inferencePool';
import { readLabelledManifest, type LabelledRow, type ManifestRow } from './manifest';
import { computeSha256, CREDITS_PATH, HEADS_PATH } from './modelFile';
import { formatReliability } from './reliability';
import {
  calibrateHeads,
  crossValidateCalibration,
  type CalibrationPhoto,
} from './training/calibration';
import { fitHeads } from './training/fitHeads';
import { listSamples } from './training/samples';

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(6)) : value;
}

/** `modelVersion` is derived from the content, so a stored analysis identifies its heads. */
function formatParameters(parameters: object): string {
  const hash = computeSha256(JSON.stringify(parameters, roundNumber));
  const modelVersion = `inception-v3-${hash.slice(0, 8)}`;
  return `${JSON.stringify({ modelVersion, ...parameters }, roundNumber)}\n`;
}

function formatCredits(rows: ManifestRow[]): string {
  const lines = rows.map(({ source, licence, credit }) => stringify([[source, licence, credit]]));
  return ['source,licence,credit\n', ...new Set(lines.sort())].join('');
}

async function measurePhoto(
  row: LabelledRow,
  runInference: RunInference,
): Promise<CalibrationPhoto> {
  const pixels = await readInputPixels(sharpImageDependencies, row.path);
  const viewFeatures: number[][] = [];
  for (const view of VIEWS) {
    viewFeatures.push(await extractFeatures(runInference, pixels, view));
  }
  return { ...row, defect: findPhotoDefect(computePhotoStatistics(pixels)), viewFeatures };
}

async function trainClassifier(trainingPath: string, calibrationPath: string): Promise<void> {
  const trainingRows = readLabelledManifest(trainingPath);
  const calibrationRows = readLabelledManifest(calibrationPath);

  const samples = await mapWithInference(
    await listSamples(trainingRows),
    async ({ renderPixels, ...sample }, runInference) => ({
      ...sample,
      features: convertToFeatures(await runInference(await renderPixels())),
    }),
  );
  const photos = await mapWithInference(calibrationRows, measurePhoto);

  const heads = fitHeads(samples);
  await writeFile(HEADS_PATH, formatParameters(calibrateHeads(heads, photos)));
  await writeFile(CREDITS_PATH, formatCredits(trainingRows));
  console.log(`Wrote ${HEADS_PATH}. Metrics with the calibration cross-validated by group_id:`);
  const outcomes = await crossValidateCalibration(heads, photos);
  console.log(formatMetrics(outcomes));
  console.log(formatReliability(outcomes));
}

runCommand('train:classifier', ['TRAINING.csv', 'CALIBRATION.csv'], trainClassifier);
