import type { SpeechSynthesizer } from '@/lib/dependencies';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  isVoiceInstalled: boolean;
  isSpeaking: boolean;
  spokenTexts: string[];
}

/** Makes no sound. An utterance ends after `getDurationMs(text)`. */
export function createFakeSpeechSynthesizer(
  getDurationMs: (text: string) => number,
): FakeSpeechSynthesizer {
  let endUtterance: (() => void) | undefined;
  const synthesizer: FakeSpeechSynthesizer = {
    isVoiceInstalled: true,
    isSpeaking: false,
    spokenTexts: [],
    hasVoice: async () => synthesizer.isVoiceInstalled,
    speakText: (text) =>
      new Promise((resolve) => {
        synthesizer.isSpeaking = true;
        synthesizer.spokenTexts.push(text);
        const timeoutId = setTimeout(() => endUtterance?.(), getDurationMs(text));
        endUtterance = () => {
          clearTimeout(timeoutId);
          synthesizer.isSpeaking = false;
          resolve();
        };
      }),
    stopSpeaking: async () => endUtterance?.(),
  };
  return synthesizer;
}
