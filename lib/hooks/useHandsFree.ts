import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { runHandsFree, type HandsFreeStatus, type SpokenStep } from '@/lib/services/handsFree';

import { useAbortController } from './useAbortController';
import { useDependencies } from './useDependencies';
import { useLanguage } from './useLanguage';

interface HandsFreeControls {
  /** Null while hands-free is off. */
  status: HandsFreeStatus | null;
  startReading: (steps: SpokenStep[]) => void;
  pauseReading: () => void;
  endReading: () => void;
}

/** Pauses when another screen or app takes over, or a screen reader is switched on or off. */
export function useHandsFree(onStep: (stepIndex: number) => void): HandsFreeControls {
  const dependencies = useDependencies();
  const language = useLanguage();
  const navigation = useNavigation();
  const { createSignal, abortOperation } = useAbortController();
  const [status, setStatus] = useState<HandsFreeStatus | null>(null);

  function startReading(steps: SpokenStep[]): void {
    const signal = createSignal();
    const run = { steps, language, signal, onStep, onStatus: setStatus };
    runHandsFree(dependencies, run).catch((error: unknown) => {
      if (!signal.aborted) {
        dependencies.logError('runHandsFree', error);
      }
    });
  }

  function pauseReading(): void {
    abortOperation();
    setStatus(
      (previous) => previous && { phase: 'stopped', silenceReason: previous.silenceReason },
    );
  }

  function endReading(): void {
    abortOperation();
    setStatus(null);
  }

  const handleInterruption = useEffectEvent(pauseReading);

  useEffect(() => navigation.addListener('blur', () => handleInterruption()), [navigation]);
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', () => handleInterruption()),
      AccessibilityInfo.addEventListener('screenReaderChanged', () => handleInterruption()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return { status, startReading, pauseReading, endReading };
}
