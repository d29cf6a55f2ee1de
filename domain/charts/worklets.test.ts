import { buildArcPath } from './donut';
import { buildAreaPath, buildEndMarkerPath, buildLinePath } from './line';
import { buildRectanglePath } from './rectangle';

/** Reads the metadata that the worklets Babel plugin attaches to each function that it compiles. */
function listNonWorklets(value) {
  if (typeof value !== 'function') return [];
  return value.__workletHash
    ? Object.values(value.__closure).flatMap(listNonWorklets)
    : [value.name];
}

// A phone's UI thread throws on a call to any other function; Jest and the browser do not.
it.each([buildArcPath, buildAreaPath, buildEndMarkerPath, buildLinePath, buildRectanglePath])(
  '%p and every function that it calls are worklets',
  (buildPath) => {
    expect(listNonWorklets(buildPath)).toEqual([]);
  },
);
