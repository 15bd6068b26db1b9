import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A WebView cannot load the app's bundled files, so a font is embedded as a data URL. */
export async function readDeviceFont(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) {
    throw new Error(`Font asset ${assetId} has no local file`);
  }
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}
