import type { IconType } from 'react-icons';
import type { RouteObject } from 'react-router';

import type { StaffRole } from '../api/generated';
import type { Namespaces } from '../i18n/translations';

export const SIDEBAR_GROUPS = ['residents', 'publishing', 'district', 'administration'] as const;

type NamespaceWithTitle = {
  [Name in keyof Namespaces]: Namespaces[Name] extends { title: string } ? Name : never;
}[keyof Namespaces];

/** What `pages/<Area>/routes.tsx` exports as `area`: one sidebar entry and its pages. */
export type Area = {
  /** The first URL segment. `routes` are relative to it. */
  path: string;
  /** Its `title` is the sidebar label. */
  namespace: NamespaceWithTitle;
  icon: IconType;
  /** Without a group, the entry stands at the top. */
  group?: (typeof SIDEBAR_GROUPS)[number];
  order: number;
  /** Roles with access, besides administrators. */
  roles: StaffRole[];
  /** Loads the number of items that wait for staff. It is polled every minute. */
  fetchCount?: () => Promise<number>;
  routes: RouteObject[];
};
