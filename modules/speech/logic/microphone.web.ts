// The library reports "granted" in every browser. Starting to listen is what asks the user.
export async function mayListen(): Promise<boolean> {
  const status = await navigator.permissions?.query({ name: 'microphone' }).catch(() => undefined);
  return status?.state !== 'denied';
}
