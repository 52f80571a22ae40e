export const en = {
  takePhoto: 'Take a photo',
  chooseFromGallery: 'Choose from gallery',
  numberedPhoto: 'Photo {{number}}',
  removePhoto: 'Remove photo {{number}}',
  enlarge: 'Show at full size',
  enlargeHint: 'Opens the image at full size',
  zoomHint: 'Pinch or double-tap to zoom',
  preparationFailed: 'This photo could not be opened. Try another one.',
  uploading: 'Uploading… {{percent}}%',
  cameraDenied: 'Camera access is off',
  cameraDeniedHint: 'Allow the camera in Settings, or choose a photo from your gallery.',
  errors: {
    UNSUPPORTED_IMAGE: 'This file is not a photo we can use. Choose a JPEG, PNG or WebP image.',
    DAMAGED_IMAGE: 'This photo is damaged. Take it again or choose another one.',
    IMAGE_TOO_LARGE: 'This image is too large. Choose a smaller one.',
  },
};

export const ja: typeof en = {
  takePhoto: '写真を撮る',
  chooseFromGallery: 'アルバムから選ぶ',
  numberedPhoto: '{{number}}枚目の写真',
  removePhoto: '{{number}}枚目の写真を削除',
  enlarge: '大きく表示',
  enlargeHint: '画像を大きく表示します',
  zoomHint: 'ピンチまたはダブルタップで拡大',
  preparationFailed: 'この写真は開けませんでした。別の写真をお試しください。',
  uploading: 'アップロード中… {{percent}}%',
  cameraDenied: 'カメラの使用が許可されていません',
  cameraDeniedHint: '端末の設定でカメラの使用を許可してください。\nアルバムから写真を選ぶこともできます。',
  errors: {
    UNSUPPORTED_IMAGE: 'このファイルは使えません。JPEG・PNG・WebPの画像を選んでください。',
    DAMAGED_IMAGE: '写真のデータが壊れています。撮り直すか、別の写真を選んでください。',
    IMAGE_TOO_LARGE: '画像が大きすぎます。もっと小さい画像を選んでください。',
  },
};
