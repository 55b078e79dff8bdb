import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toastStore';

/** Copies text and says so: "Link copied". */
export async function copyText(text: string, what = 'Link'): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('That could not be copied');
  showToast(`${what} copied`);
}
