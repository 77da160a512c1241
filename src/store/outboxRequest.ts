import { ApiError, type ApiRequest } from '../services/api';
import type { PhotoStorage } from '../services/storage';
import type { OutboxEntry } from './outbox';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Rejects with a non-retryable `ApiError` if the entry's photo is missing. */
export async function buildOutboxRequest(
  { request, photoName }: OutboxEntry,
  photoStorage: PhotoStorage,
): Promise<ApiRequest> {
  if (!photoName) return request;
  const photo = await photoStorage.getUploadPart(photoName);
  if (!photo) throw new ApiError(422, { code: 'invalid_photo', message: 'This photo is no longer on your phone.' });

  const form = new FormData();
  for (const [name, value] of Object.entries(request.body ?? {})) form.append(name, String(value));
  // The DOM typings of FormData do not include React Native's file reference.
  form.append('photo', photo as Blob);
  return { ...request, body: form, timeoutMs: UPLOAD_TIMEOUT_MS };
}
