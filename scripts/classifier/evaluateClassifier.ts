// Runs the app's classifier on a manifest's images, writes the results and prints the metrics.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { runCommand } from '@/scripts/command';

import { classifyRow } from './classifyRow';
import { mapWithInference } from './inferencePool';
import { readManifest } from './manifest';
import { formatMetrics } from './metrics';
import { formatReliability } from './reliability';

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
  console.log(formatMetrics(results));
  console.log(formatReliability(results));
}

runCommand('evaluate:classifier', ['MANIFEST.csv', 'OUTPUT.csv'], evaluateClassifier);
