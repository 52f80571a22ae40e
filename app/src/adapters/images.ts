import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import ImageCropPicker from 'react-native-image-crop-picker';
import type { CropLabels, Images, Photo } from '../ports/images';
import { hasErrorCode } from './error-code';

async function pickFromGallery(maxCount: number): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // These two make Android and iOS convert a HEIC photo to JPEG.
    quality: 0.95,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ?? [];
}

async function cropPhoto(photo: Photo, labels: CropLabels): Promise<string | null> {
  // iOS fits the result into this size, by default 200 × 200 px. Android would stretch the result to it.
  const size = Platform.OS === 'ios' ? { width: photo.width, height: photo.height } : {};
  try {
    const { path } = await ImageCropPicker.openCropper({
      mediaType: 'photo',
      path: photo.uri,
      ...size,
      freeStyleCropEnabled: true,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    // Android returns a URI and iOS a path.
    return path.startsWith('/') ? `file://${path}` : path;
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return null;
    // Before Android 11 the cropper asks for the storage permission. If the user denies it, the photo stays uncropped.
    if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) return photo.uri;
    throw error;
  }
}

export function createNativeImages(): Images {
  const draftDirectory = new Directory(Paths.document, 'draft-images');
  draftDirectory.create({ idempotent: true });
  // A key is a file name and not a URI, because the path of an iOS app's directories changes with each update.
  const getDraftFile = (fileKey: string): File => new File(draftDirectory, fileKey);

  return {
    pickFromGallery,
    cropPhoto,
    async compressImage(sourceUri, { maxSide, quality }) {
      // The method 'manual' would enlarge a small image.
      const uri = await ImageCompressor.compress(sourceUri, {
        compressionMethod: 'auto',
        maxWidth: maxSide,
        maxHeight: maxSide,
        quality,
      });
      return { uri, byteCount: new File(uri).size };
    },
    async saveDraftFile(uri) {
      const fileKey = `${randomUUID()}.jpg`;
      await new File(uri).copy(getDraftFile(fileKey));
      return fileKey;
    },
    getDraftFileUri: (fileKey) => getDraftFile(fileKey).uri,
    listDraftFileKeys: () => draftDirectory.list().map((file) => file.name),
    deleteDraftFile: (fileKey) => getDraftFile(fileKey).delete(),
    uploadDraftFile: (fileKey, { url, headers, signal, onProgress }) =>
      getDraftFile(fileKey).upload(url, {
        headers,
        signal,
        // A background session would wait for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
  };
}
