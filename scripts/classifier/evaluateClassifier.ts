// Runs the app's classifier on a manifest's images, writes the results and prints the figures.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { sharpImageDependencies } from '@/dev/node/sharpImages';
import { createClassifier } from '@/lib/classifier/createClassifier';
import type { RunInference } from '@/lib/classifier/extractFeatures';
import { getErrorMessage, runCommand } from '@/scripts/command';

import { formatFigures, type Outcome } from './figures';
import { mapWithInference } from './inferencePool';
import { readManifest, type ManifestRow } from './manifest';
import { formatReliability } from './reliability';

interface RowResult extends Outcome {
  row: ManifestRow;
}

async function classifyRow(row: ManifestRow, runInference: RunInference): Promise<RowResult> {
  const classifier = createClassifier({
    ...sharpImageDependencies,
    loadModel: () => Promise.resolve(runInference),
  });
  try {
    const { label, confidence } = await classifier.classifyImage(row.path);
    return { row, shownLabel: label, confidence };
  } catch (error) {
    throw new Error(`Cannot classify ${row.path}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function evaluateClassifier(manifestPath: string, outputPath: string): Promise<void> {
  if (outputPath === manifestPath) {
    throw new Error(`OUTPUT.csv would overwrite the manifest ${manifestPath}`);
  }
  const rows = readManifest(manifestPath);
  await mkdir(dirname(outputPath), { recursive: true });
  const results = await mapWithInference(rows, classifyRow);
  const records = results.map(({ row, shownLabel, confidence }) => [
    row.file,
    shownLabel,
    confidence.toFixed(4),
  ]);
  await writeFile(outputPath, stringify([['file', 'label', 'confidence'], ...records]));
  console.log(formatFigures(results));
  console.log(formatReliability(results));
}

runCommand('evaluate:classifier', ['MANIFEST.csv', 'OUTPUT.csv'], evaluateClassifier);
