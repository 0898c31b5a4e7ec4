import type { IconName } from '@/lib/icon-name';
import { Button, confirm } from '../ui';

interface Props {
  label: string;
  /** What will happen, which the person confirms first. */
  warning: string;
  icon?: IconName;
  busy: boolean;
  onConfirm(): void;
}

export function DangerButton({ label, warning, icon = 'trash-outline', busy, onConfirm }: Props) {
  async function ask() {
    if (await confirm({ icon, title: label, message: warning, confirmLabel: label, danger: true })) onConfirm();
  }
  return <Button kind="danger" icon={icon} label={label} busy={busy} onPress={ask} />;
}
