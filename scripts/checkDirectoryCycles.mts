// Fails when directories import each other, type imports included. dependency-cruiser's own
// folder rule misses a cycle between a directory and its subdirectory, so this reads its graph.
import { cruise, type IModule } from 'dependency-cruiser';

const SOURCE_DIRECTORIES = ['src', 'backend/src'];

/** Maps a directory to the directories that it imports, each with one example import. */
type DirectoryGraph = Map<string, Map<string, string>>;

/** Returns the two directories at which the paths diverge: `a/b/c/x` and `a/d/y` give `a/b`, `a/d`. */
function getDivergingDirectories(fromFile: string, toFile: string): [string, string] {
  const from = fromFile.split('/').slice(0, -1);
  const to = toFile.split('/').slice(0, -1);
  let depth = 0;
  while (depth < from.length && from[depth] === to[depth]) depth += 1;
  return [from.slice(0, depth + 1).join('/'), to.slice(0, depth + 1).join('/')];
}

function buildDirectoryGraph(modules: IModule[]): DirectoryGraph {
  const graph: DirectoryGraph = new Map();
  for (const { source, dependencies } of modules) {
    for (const { resolved } of dependencies) {
      const [from, to] = getDivergingDirectories(source, resolved);
      if (from === to) continue;
      const edges = graph.get(from) ?? new Map<string, string>();
      graph.set(from, edges.set(to, `${source} imports ${resolved}`));
    }
  }
  return graph;
}

/** Returns the imports that form each cycle found by a depth-first search. */
function findCycles(graph: DirectoryGraph): string[][] {
  const cycles: string[][] = [];
  const visited = new Set<string>();

  function visitDirectory(directory: string, ancestors: string[], imports: string[]): void {
    if (ancestors.includes(directory)) cycles.push(imports.slice(ancestors.indexOf(directory)));
    if (visited.has(directory)) return;
    visited.add(directory);
    for (const [target, example] of graph.get(directory) ?? []) {
      visitDirectory(target, [...ancestors, directory], [...imports, example]);
    }
  }

  for (const directory of graph.keys()) visitDirectory(directory, [], []);
  return cycles;
}

const { output } = await cruise(SOURCE_DIRECTORIES, {
  includeOnly: `^(${SOURCE_DIRECTORIES.join('|')})/`,
  exclude: '\\.test\\.tsx?$',
  tsPreCompilationDeps: true,
});
if (typeof output === 'string' || output.modules.length === 0) {
  throw new Error(`dependency-cruiser found no modules in ${SOURCE_DIRECTORIES.join(', ')}`);
}
for (const imports of findCycles(buildDirectoryGraph(output.modules))) {
  console.error(['Directory import cycle:', ...imports].join('\n  '));
  process.exitCode = 1;
}
