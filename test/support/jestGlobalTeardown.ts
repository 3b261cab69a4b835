export default async function stopSharedServer() {
  await globalThis.testServer.stop();
}
