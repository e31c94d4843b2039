const isLong = ({ path }) => path.endsWith('app.test.tsx');
const presetOf = ({ context }) => context.config.displayName.name;

/** One preset after the other, so that the second finds its modules compiled. The long file leads. */
export default class PresetByPreset {
  sort(tests) {
    return tests.toSorted(
      (a, b) => presetOf(a).localeCompare(presetOf(b)) || isLong(b) - isLong(a),
    );
  }

  cacheResults() {}
}
