/** Pictures pasted or dropped onto the page. */
export function watchOutsidePhotos(onPhoto: (uri: string) => void): () => void {
  const watching = new AbortController();
  function take(event: Event, transfer: DataTransfer | null) {
    const file = transfer?.files[0];
    if (!file) return;
    event.preventDefault();
    onPhoto(URL.createObjectURL(file));
  }
  const { signal } = watching;
  document.addEventListener('paste', (event) => take(event, event.clipboardData), { signal });
  document.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  return () => watching.abort();
}
