/** Metro turns an imported asset into its numeric id. */
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module 'moment/locale/*';
