type BackupErrorCode =
  | 'foreignFile'
  | 'multipleBackups'
  | 'nestedBackup'
  | 'truncated'
  | 'corrupted'
  | 'newerVersion'
  | 'oversized'
  | 'unsafePath'
  | 'unsupportedZip';

/** A fault in the backup's content, which a retry cannot fix. `code` selects the user's message. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
