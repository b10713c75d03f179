declare module '*.html' {
  /** A Metro asset id, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
