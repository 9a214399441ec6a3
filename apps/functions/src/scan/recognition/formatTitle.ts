import { createNameKey } from '@shelfwyrm/logic';
import type { CatalogEntry } from '../../catalog/catalogEntry';
import { removeEdition } from './coverPatterns';

/** Removes remarks such as "(Hardback)" and a leading system, which has a field of its own. */
export function formatTitle({ fields: { category, name, system } }: CatalogEntry): string {
  if (category === 'paint') return name;
  const title = name.replace(/ ?\([^)]*\)|[™®]/g, '').trim() || name;
  const [, prefix = '', remainder = ''] = /^(.+?): (.+)/.exec(title) ?? [];
  return system && createNameKey(prefix) === createNameKey(system) && removeEdition(remainder)
    ? remainder
    : title;
}
