import { common } from './strings';
import { showToast } from './toast';

// A page cannot open the browser's settings, so it says where they are.
export const openSystemSettings = (): void => void showToast(common('browserPermissions'));
