export default async function stopTestApi(): Promise<void> {
  await globalThis.testServerProcess?.stop();
}
