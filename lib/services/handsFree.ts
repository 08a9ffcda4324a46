import { millisecondsInSecond } from 'date-fns/constants';

import type { Dependencies } from '@/lib/dependencies';
import type { Language } from '@/lib/i18n/language';
import { withTimeout } from '@/lib/withTimeout';

import { logFailure } from './logFailure';
import { throwIfAborted } from './throwIfAborted';

const VOICE_LOOKUP_TIMEOUT_MS = 5000;
const READING_CHARACTERS_PER_SECOND = 12;
/** Times the reading duration. It allows for a slow speech rate in the system settings. */
const SPEECH_TIMEOUT_FACTOR = 3;

type SpeechDependencies = Pick<
  Dependencies,
  'speechSynthesizer' | 'isScreenReaderEnabled' | 'logError'
>;

type SilenceReason = 'screenReader' | 'noVoice';

export interface SpokenStep {
  stepIndex: number;
  text: string;
  /** The time to carry the step out, after it has been read. */
  pauseSeconds: number;
}

export type HandsFreeStatus = { silenceReason: SilenceReason | null } & (
  { phase: 'speaking' | 'stopped' } | { phase: 'waiting'; waitSeconds: number }
);

interface HandsFreeRun {
  steps: SpokenStep[];
  language: Language;
  signal: AbortSignal;
  onStep: (stepIndex: number) => void;
  onStatus: (status: HandsFreeStatus) => void;
}

function estimateReadingSeconds(text: string): number {
  return Math.ceil(text.length / READING_CHARACTERS_PER_SECOND);
}

function stopSpeaking(dependencies: SpeechDependencies): void {
  void logFailure(dependencies, 'stopSpeaking', dependencies.speechSynthesizer.stopSpeaking());
}

async function findSilenceReason(
  dependencies: SpeechDependencies,
  language: Language,
): Promise<SilenceReason | null> {
  const { isScreenReaderEnabled, speechSynthesizer } = dependencies;
  if (await logFailure(dependencies, 'isScreenReaderEnabled', isScreenReaderEnabled())) {
    return 'screenReader';
  }
  const lookup = withTimeout(
    'hasVoice',
    VOICE_LOOKUP_TIMEOUT_MS,
    speechSynthesizer.hasVoice(language),
  );
  return (await logFailure(dependencies, 'hasVoice', lookup)) ? null : 'noVoice';
}

/** Returns false when the speech engine fails or never finishes. */
async function speakStep(
  dependencies: SpeechDependencies,
  text: string,
  language: Language,
): Promise<boolean> {
  const timeoutMs = SPEECH_TIMEOUT_FACTOR * estimateReadingSeconds(text) * millisecondsInSecond;
  try {
    await withTimeout(
      'speakText',
      timeoutMs,
      dependencies.speechSynthesizer.speakText(text, language),
    );
    return true;
  } catch (error) {
    dependencies.logError('speakText', error);
    return false;
  }
}

/** Shows, speaks and waits for each of `steps`, and stops on the last. Rejects after an abort. */
export async function runHandsFree(
  dependencies: SpeechDependencies,
  { steps, language, signal, onStep, onStatus }: HandsFreeRun,
): Promise<void> {
  signal.addEventListener('abort', () => stopSpeaking(dependencies));
  onStatus({ phase: 'speaking', silenceReason: null });
  let silenceReason = await findSilenceReason(dependencies, language);

  for (const step of steps) {
    throwIfAborted(signal);
    onStep(step.stepIndex);
    if (silenceReason === null) {
      onStatus({ phase: 'speaking', silenceReason });
      const isSpoken = await speakStep(dependencies, step.text, language);
      throwIfAborted(signal);
      if (!isSpoken) {
        stopSpeaking(dependencies);
        silenceReason = 'noVoice';
      }
    }
    if (step !== steps.at(-1)) {
      const waitSeconds =
        step.pauseSeconds + (silenceReason ? estimateReadingSeconds(step.text) : 0);
      onStatus({ phase: 'waiting', waitSeconds, silenceReason });
      await new Promise<void>((resolve) => setTimeout(resolve, waitSeconds * millisecondsInSecond));
    }
  }
  onStatus({ phase: 'stopped', silenceReason });
}
