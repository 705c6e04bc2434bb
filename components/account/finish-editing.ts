import { router } from 'expo-router';

import { showSuccessToast } from '@/components/ui/toast';

export function finishEditing(message: string): void {
  showSuccessToast(message);
  router.dismissTo('/account');
}
