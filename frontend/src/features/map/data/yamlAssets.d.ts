declare module '*.yaml' {
  const assetId: number;
  export default assetId;
}
