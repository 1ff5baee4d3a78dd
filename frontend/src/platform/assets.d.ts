// Metro turns an imported asset into a handle that `Files.readAsset` accepts.

declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.tsv' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.topojson' {
  const assetModule: number;
  export default assetModule;
}
