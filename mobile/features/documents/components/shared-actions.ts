import { documentLimits } from '@contract/modules/documents/limits';
import { mayPass } from '@/api/errors';
import { confirm, type MenuAction } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { showError, showSuccess, showToast } from '@/lib/toast';
import { t } from '../locales';

/** The entry for keeping a document or a folder offline, or for ending that. */
export function keepAction(isKept: boolean, keep: (wanted: boolean) => Promise<void>): MenuAction {
  return {
    icon: isKept ? 'close-circle-outline' : 'arrow-down-circle-outline',
    label: t(isKept ? 'stopKeeping' : 'keepOffline'),
    onPress: () =>
      keep(!isKept).then(
        () => isKept || showSuccess(t('keptNow')),
        (error: unknown) => (mayPass(error) ? isKept || showToast({ text: t('keptLater') }) : showError(error)),
      ),
  };
}

export function deleteAction(name: string, remove: () => Promise<unknown>): MenuAction {
  const label = commonT('delete');
  async function ask() {
    const message = t('binMessage', { days: documentLimits.binDays });
    if (
      !(await confirm({
        icon: 'trash-outline',
        title: t('deleteItem', { name }),
        message,
        confirmLabel: label,
        danger: true,
      }))
    )
      return;
    await remove();
    showSuccess(t('movedToBin'));
  }
  return { icon: 'trash-outline', label, danger: true, onPress: () => ask().catch(showError) };
}
