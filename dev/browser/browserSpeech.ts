import { createFakeSpeechSynthesizer } from '@/dev/fakes/fakeSpeechSynthesizer';
import type { SpeechSynthesizer } from '@/lib/dependencies';

const CHARACTER_DURATION_MS = 75;

/** Audible where the browser has a voice. The fake sets the duration, because headless Chromium has none. */
export function createBrowserSpeechSynthesizer(isVoiceInstalled: boolean): SpeechSynthesizer {
  const fake = createFakeSpeechSynthesizer((text) => text.length * CHARACTER_DURATION_MS);
  return {
    hasVoice: async () => isVoiceInstalled,
    speakText(text, language) {
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
      return fake.speakText(text, language);
    },
    stopSpeaking() {
      speechSynthesis.cancel();
      return fake.stopSpeaking();
    },
  };
}
