// Metro resolves an audio import to an asset reference.
declare module "*.wav" {
  const asset: number;
  export default asset;
}

declare module "*.m4a" {
  const asset: number;
  export default asset;
}
