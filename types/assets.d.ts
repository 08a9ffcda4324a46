declare module '*.sql' {
  const script: string;
  export default script;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
