export function createFakeFileSharing() {
  return {};
}
