/** Runs a file's two presets side by side, so that on a cold cache each worker compiles one. */
export default class PresetsSideBySide {
  sort(tests) {
    return tests.toSorted((a, b) => b.path.localeCompare(a.path));
  }

  cacheResults() {}
}
