import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'kinbough.photoRequest';

/** A call to the camera or photo picker. Android can close the app while either is in front. */
export interface PhotoRequest {
  treeId: string;
  /** The screen that made the call. */
  route: { name: string; params?: object };
  /** Epoch milliseconds. */
  startedAt: number;
}

/** Keeps `request` in storage while `pickPhotos` runs. */
export async function runPhotoRequest<Result>(
  request: PhotoRequest,
  pickPhotos: () => Promise<Result>,
): Promise<Result> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(request));
  try {
    return await pickPhotos();
  } finally {
    await AsyncStorage.removeItem(STORAGE_KEY);
  }
}

/** Returns, once, the request that was running when the app was closed. */
export async function takeInterruptedRequest(): Promise<PhotoRequest | undefined> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (!json) return undefined;
  await AsyncStorage.removeItem(STORAGE_KEY);
  return JSON.parse(json) as PhotoRequest;
}
