import { MAX_TOPIC_LENGTH } from '../bank/questionRules';
import { collapseWhitespace } from '../common/text';

const ROOT_CATEGORY = '$course$/top';
const ROOT_PREFIX = /^(\$\w+\$(\/|$))?(top(\/|$))?/;
const DEFAULT_CATEGORY = /^Default for | için varsayılan$/;

/** Splits a Moodle category path, in which "//" is a slash inside a name. */
export function parseCategoryPath(text: string): string[] {
  const names =
    text
      .trim()
      .replace(ROOT_PREFIX, '')
      .match(/(?:[^/]|\/\/)+/g) ?? [];
  return names
    .map(name => collapseWhitespace(name.replaceAll('//', '/')))
    .filter(name => name !== '' && !DEFAULT_CATEGORY.test(name));
}

export function formatCategoryPath(topic: string): string {
  return topic === '' ? ROOT_CATEGORY : `${ROOT_CATEGORY}/${topic.replaceAll('/', '//')}`;
}

/** Names each path after its innermost category, with the parent where that name is not unique. */
export function nameTopics(paths: readonly string[][]): string[] {
  const parentsByName = new Map<string | undefined, Set<string | undefined>>();
  for (const path of paths) {
    const name = path.at(-1);
    parentsByName.set(
      name,
      (parentsByName.get(name) ?? new Set<string | undefined>()).add(path.at(-2)),
    );
  }
  return paths.map(path => {
    const isUnique = parentsByName.get(path.at(-1))?.size === 1;
    return path
      .slice(isUnique ? -1 : -2)
      .join(' / ')
      .slice(0, MAX_TOPIC_LENGTH);
  });
}
