import type { ReactElement } from 'react';

import { RestorePreview } from '@/components/settings/RestorePreview';
import { RestoreResult } from '@/components/settings/RestoreResult';
import { RestoreStart } from '@/components/settings/RestoreStart';
import { useBackupRestore } from '@/lib/hooks/useBackupRestore';

export default function RestoreScreen(): ReactElement {
  const restore = useBackupRestore();
  if (restore.result) {
    return <RestoreResult summary={restore.result} />;
  }
  if (restore.preview) {
    return <RestorePreview restore={restore} summary={restore.preview} />;
  }
  return <RestoreStart restore={restore} />;
}
