export interface FakeImageGenerator {
  resetState(): void;
}

export function createFakeImageGenerator(): FakeImageGenerator {
  return { resetState() {} };
}
