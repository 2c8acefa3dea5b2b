declare module '*.png' {
  /** Metro's ID of a bundled asset. */
  const assetId: number;
  export default assetId;
}
