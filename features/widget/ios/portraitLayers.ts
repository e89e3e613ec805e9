// The iOS widget draws no SVG and reads only the app group's files, so it stacks PNG layers copied there.
import type { WidgetEntry } from '@copriti/core/widget';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import faceAsleep from '@/assets/widget/face-asleep.png';
import faceHappy from '@/assets/widget/face-happy.png';
import faceWorried from '@/assets/widget/face-worried.png';
import outfit1 from '@/assets/widget/outfit-1.png';
import outfit2 from '@/assets/widget/outfit-2.png';
import outfit3 from '@/assets/widget/outfit-3.png';
import outfit4 from '@/assets/widget/outfit-4.png';
import outfit5 from '@/assets/widget/outfit-5.png';
import umbrellaDark from '@/assets/widget/umbrella-dark.png';
import umbrellaLight from '@/assets/widget/umbrella-light.png';
import { getAssetFile } from '@/services/getAssetFile';
import type { ColorScheme } from '@/theme';

const OUTFIT_ASSET_IDS = { 1: outfit1, 2: outfit2, 3: outfit3, 4: outfit4, 5: outfit5 };
const FACE_ASSET_IDS = { asleep: faceAsleep, happy: faceHappy, worried: faceWorried };
const UMBRELLA_ASSET_IDS = { dark: umbrellaDark, light: umbrellaLight };

/** Named by content, so that an update of the app replaces a redrawn layer. */
function getSharedFile(assetId: number): File {
  return new File(widgetsDirectory, `${Asset.fromModule(assetId).hash}.png`);
}

/** From the bottom layer to the top one. */
export function listLayerUris(
  { clothingLevel, expression, hasUmbrella }: WidgetEntry['portrait'],
  scheme: ColorScheme,
): string[] {
  const assetIds = [OUTFIT_ASSET_IDS[clothingLevel], FACE_ASSET_IDS[expression]];
  if (hasUmbrella) assetIds.push(UMBRELLA_ASSET_IDS[scheme]);
  return assetIds.map((assetId) => getSharedFile(assetId).uri);
}

/** Returns the number of copied layers. */
export async function copyMissingLayers(): Promise<number> {
  const missingAssetIds = [OUTFIT_ASSET_IDS, FACE_ASSET_IDS, UMBRELLA_ASSET_IDS]
    .flatMap((assetIds) => Object.values(assetIds))
    .filter((assetId) => !getSharedFile(assetId).exists);

  for (const assetId of missingAssetIds) {
    const assetFile = await getAssetFile(assetId);
    await assetFile.copy(getSharedFile(assetId), { overwrite: true });
  }
  return missingAssetIds.length;
}
