/** Makes the browser ask before the tab is closed or reloaded, until the returned function is called. */
export function guardUnload(hasUnsavedChanges: () => boolean): () => void {
  const ask = (event: BeforeUnloadEvent) => {
    if (hasUnsavedChanges()) event.preventDefault();
  };
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
