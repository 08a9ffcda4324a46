import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '@/lib/dependencies';

export const speechSynthesizer: SpeechSynthesizer = {
  // Without a voice for `language`, both platforms would read the text with another language's voice.
  async hasVoice(language) {
    const voices = await getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.split('-')[0] === language);
  },
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      speak(text, {
        // Android does not parse a tag with a region, such as `de-DE`.
        language,
        // The iOS silent switch mutes the app's own audio session.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
