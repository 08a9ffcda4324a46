import { useState } from 'react';
import { Linking } from 'react-native';

interface ExternalLink {
  openUrl: (url: string) => void;
  /** The `url` of the latest `openUrl` call, if the system refused it. */
  failedUrl: string | null;
}

/** Opens a URL in another app, such as the dialler or the browser. */
export function useExternalLink(): ExternalLink {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function openUrl(url: string): void {
    setFailedUrl(null);
    Linking.openURL(url).catch(() => setFailedUrl(url));
  }

  return { openUrl, failedUrl };
}
