import { router } from 'expo-router';

import { showSuccessToast } from '@/components/ui/toast';

export function finishEditing(message: string): void {
  showSuccessToast(message);
  if (router.canGoBack()) router.back();
  else router.replace('/account');
}
