// A phone browser's file chooser offers the camera by itself.
export const askPhotoSource = async () => 'library';
