import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write. Each recreates its directory. */
const CAPTURE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const SHARE_DIRECTORY_NAME = 'shared-files';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes the full-size originals of scanned photos, which can still carry location tags. */
export function deleteCapturedPhotos(): void {
  CAPTURE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}

/** The file outlives the share sheet, because on Android the receiving app can read it after the sheet has closed. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export function deleteSharedFiles(): void {
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
}
