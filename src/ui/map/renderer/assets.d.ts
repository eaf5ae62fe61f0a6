declare module '*.pmtiles' {
  const asset: number;
  export default asset;
}

declare module '*.pbf' {
  const asset: number;
  export default asset;
}
