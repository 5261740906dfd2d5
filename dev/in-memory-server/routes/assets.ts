import { defineRoute } from '../router';

export const assetRoutes = [
  defineRoute('post', '/assets', async ({ account, body }) => {
    for (const asset of body.assets) {
      if (asset.replacesAssetKey) account.assetsByKey.delete(asset.replacesAssetKey);
      account.assetsByKey.set(asset.assetKey, asset);
    }
  }),
];
