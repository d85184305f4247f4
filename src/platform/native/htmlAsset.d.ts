declare module '*.html' {
  /** Metro's asset ID. */
  const assetId: number;
  export default assetId;
}
