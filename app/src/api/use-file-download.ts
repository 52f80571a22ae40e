import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SharedFile } from '../ports/file-sharing';
import { useServices, type Services } from '../services-context';
import { fetchBody } from './fetch-body';
import { sessionAtom } from './state';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface FileRequest extends Omit<SharedFile, 'bytes'> {
  /** The path on the server, including the API prefix. */
  path: string;
  /** Sent as JSON in a POST request. Without it the request is a GET. */
  body?: unknown;
}

async function downloadFile(services: Services, { path, body, ...file }: FileRequest): Promise<SharedFile> {
  const token = services.store.get(sessionAtom)?.token ?? '';
  const buffer = await fetchBody(services.network, services.serverUrl + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    readBody: (response) => response.arrayBuffer(),
  });
  return { ...file, bytes: new Uint8Array(buffer) };
}

/** Downloads a file with the user's token and opens the share sheet. */
export function useShareFile(): UseMutationResult<void, Error, FileRequest> {
  const services = useServices();
  return useMutation({
    meta: { invalidates: 'none' },
    mutationFn: async (request) => services.fileSharing.shareFile(await downloadFile(services, request)),
  });
}

/** Downloads a file with the user's token and saves it on the phone. */
export function useSaveFile(): UseMutationResult<boolean, Error, FileRequest> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    meta: { invalidates: 'none' },
    mutationFn: async (request) => services.fileSharing.saveFile(await downloadFile(services, request)),
    onSuccess(isSaved) {
      if (isSaved) services.dialogs.showToast(t('saved'));
    },
  });
}
