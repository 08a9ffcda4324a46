// Degrades a manifest's tightly cropped ticks, runs the app's classifier on them and prints the metrics.
import { mkdir, writeFile } from 'node:fs/promises';

import { runCommand } from '@/scripts/command';

import { classifyRow } from './classifyRow';
import { DEGRADATIONS, degradePhoto } from './degradations';
import { mapWithInference } from './inferencePool';
import { readManifest } from './manifest';
import { DEGRADED_METRICS, formatMetrics, isTick } from './metrics';
import { computeSha256 } from './modelFile';
import { createRandom } from './training/random';

const OUTPUT_DIRECTORY = '.cache/classifier/degraded';

async function evaluateDegraded(manifestPath: string): Promise<void> {
  const rows = readManifest(manifestPath).filter((row) => isTick(row) && row.is_tight_crop);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, degradation] of Object.entries(DEGRADATIONS)) {
    const outcomes = await mapWithInference(rows, async (row, runInference) => {
      const jpeg = await degradePhoto(row.path, degradation, createRandom(`${name}:${row.file}`));
      const path = `${OUTPUT_DIRECTORY}/${name}-${computeSha256(row.file)}.jpg`;
      await writeFile(path, jpeg);
      return classifyRow({ ...row, path }, runInference);
    });
    console.log(`Tightly cropped ticks, ${name}:\n${formatMetrics(outcomes, DEGRADED_METRICS)}`);
  }
}

runCommand('evaluate:degraded', ['MANIFEST.csv'], evaluateDegraded);
