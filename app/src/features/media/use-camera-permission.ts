import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionStatus } from '../../ports/push';
import { useServices } from '../../services-context';

const PERMISSION_QUERY_KEY = ['cameraPermission'];

interface CameraPermission {
  /** Undefined until it has been read. */
  permission: PermissionStatus | undefined;
  /** Shows the system's prompt, unless the user's answer is final. Its identity is stable. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Rereads the permission whenever the app returns to the foreground, as it does from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, queryClient } = useServices();
  const { data } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => camera.getPermission(), staleTime: 0 });

  const requestPermission = useCallback(async () => {
    const permission = await camera.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission;
  }, [camera, queryClient]);

  return { permission: data, requestPermission };
}
