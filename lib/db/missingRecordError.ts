export class MissingRecordError extends Error {
  constructor(idName: string, id: string) {
    super(`No row has ${idName} ${id}`);
  }
}
