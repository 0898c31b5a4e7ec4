import { launchCameraAsync } from 'expo-image-picker';

/** A phone's browser opens the system's camera, which is better than one that we could draw. */
export const capture = async (): Promise<string | undefined> =>
  (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
