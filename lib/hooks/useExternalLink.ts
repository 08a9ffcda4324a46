import { useState } from 'react';
import { Linking } from 'react-native';

interface ExternalLink {
  openLink: () => void;
  /** True if the system refused the latest `openLink` call. */
  hasFailed: boolean;
}

/** Opens `url` in another app, such as the dialler or the browser. */
export function useExternalLink(url: string): ExternalLink {
  const [hasFailed, setHasFailed] = useState(false);

  function openLink(): void {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return { openLink, hasFailed };
}
