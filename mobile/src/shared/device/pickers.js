import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// Each picker answers `[{ uri, name, mimeType }]`, empty if cancelled, and throws without access.

const PHOTO = {
  mediaTypes: ['images'],
  // Below 1, a photo is saved again as JPEG, and a 48-megapixel one fits the size limit.
  quality: 0.6,
  // An iPhone would otherwise hand over HEIC, which the server does not take.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const pickedIn = ({ assets }) =>
  (assets ?? []).map((asset) => ({ ...asset, name: asset.name ?? asset.fileName }));

export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Error('Camera access is denied');
  return pickedIn(await launchCameraAsync(PHOTO));
}

/** The system's photo picker needs no permission, so none is asked for. */
export const choosePhotos = async ({ room }) =>
  pickedIn(
    await launchImageLibraryAsync({
      ...PHOTO,
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
    }),
  );

export const chooseFiles = async ({ room, types }) =>
  pickedIn(await getDocumentAsync({ type: types, multiple: room > 1, base64: false }));
