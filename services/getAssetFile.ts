import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled asset as a local file. Development builds and Android first copy it to the cache directory. */
export async function getAssetFile(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The asset ${name} has no localUri after its download`);
  return new File(localUri);
}
