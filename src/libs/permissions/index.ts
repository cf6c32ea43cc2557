type PermissionCall = () => Promise<{ granted: boolean }>;

/**
 * Calls `requestPermission` only if the permission is not granted yet. On Android every request sends the app to the
 * background, which locks an open note.
 */
export const ensurePermission = async (getPermission: PermissionCall, requestPermission: PermissionCall): Promise<boolean> =>
  (await getPermission()).granted || (await requestPermission()).granted;
