// The preview's files. A URI is a blob URL, which the browser can display.
const blobsByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return blob;
}

export function revokeBlobUri(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
