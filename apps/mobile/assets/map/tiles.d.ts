declare module "*.zip" {
  const assetModule: number;
  export default assetModule;
}
