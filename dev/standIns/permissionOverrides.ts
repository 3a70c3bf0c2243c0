type OverridablePermission = 'microphone' | 'camera';

interface PermissionService {
  getPermission(): Promise<string>;
  requestPermission(): Promise<unknown>;
}

const getKey = (permission: OverridablePermission): string => `dev.isDenied.${permission}`;

export function isPermissionDenied(permission: OverridablePermission): boolean {
  return localStorage.getItem(getKey(permission)) === 'true';
}

export function setPermissionDenied(permission: OverridablePermission, isDenied: boolean): void {
  localStorage.setItem(getKey(permission), String(isDenied));
}

/** Lets the control panel deny `permission` without changing the browser's site settings. */
export function withPermissionOverride<Service extends PermissionService>(
  service: Service,
  permission: OverridablePermission,
  deniedRequestResult: Awaited<ReturnType<Service['requestPermission']>>,
): Service {
  return {
    ...service,
    getPermission: async () =>
      isPermissionDenied(permission) ? 'denied' : service.getPermission(),
    requestPermission: async () =>
      isPermissionDenied(permission) ? deniedRequestResult : service.requestPermission(),
  };
}
