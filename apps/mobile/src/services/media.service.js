import { client } from '../api/client';
import { asFormFile } from '../device/photoFile';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to `{key}`. `onProgress` gets the share sent, from 0 to 1. */
export async function uploadPhoto(uri, { onProgress } = {}) {
  const form = new FormData();
  form.append('file', await asFormFile(uri));
  return client.post('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
