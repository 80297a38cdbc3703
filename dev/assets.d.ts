declare module '*.mp4' {
  const assetModule: number;
  export default assetModule;
}
