/** What react-native-web leaves out: it knows Space only on buttons, and takes every link for an `<a>`. */
const pressedBy: Record<string, string> = {
  ' ': '[role=checkbox], [role=radio], [role=switch], [role=tab]',
  Enter: '[role=link]:not(a)',
};

export function pressByKey(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  const controls = pressedBy[key];
  if (!controls || !(target instanceof HTMLElement) || !target.matches(controls)) return;
  event.preventDefault();
  if (!repeat) target.click();
}
