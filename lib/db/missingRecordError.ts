export class MissingRecordError extends Error {
  override readonly name = 'MissingRecordError';

  constructor(idName: string, id: string) {
    super(`No row has ${idName} ${id}`);
  }
}
