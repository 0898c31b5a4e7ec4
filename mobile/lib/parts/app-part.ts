import type { ComponentType } from 'react';
import type { z } from 'zod';
import type { ImpactFigure } from '@contract/core/modules';
import type { StoredNotification } from '@contract/core/notifications';
import type { Person } from '@contract/core/people';
import type { SearchHit } from '@contract/core/search';
import type { ModuleId } from '@contract/module-ids';
import type { PartLogic, Workspace } from '@/services/workspace/workspace';
import type { Tone } from '@/theme';
import type { IconName } from '../icon-name';

// Texts are functions, so that they follow the language.

interface Labelled {
  icon: IconName;
  title(): string;
}

export interface Entry extends Labelled {
  tone: Tone;
  description(): string;
}

/** Something that a part offers wherever another shows a `Subject`. */
export interface Action<Subject> extends Labelled {
  run(workspace: Workspace, subject: Subject): void | Promise<void>;
}

/**
 * All that a part of the app declares. Features meet only through these points, and those of a module that
 * is off are never used. Components may be a `lazyComponent`, which keeps them out of the first bundle.
 */
export interface AppPart extends PartLogic {
  /** Rows on the admin's screen. Their routes lie under `/admin`, and work while the module is off. */
  adminEntries?: (Entry & { href: string })[];
  /** `ActionTile`s for Home. */
  HomeTiles?: ComponentType;
  /** Sections on Home, below the tiles. */
  HomeSection?: ComponentType;
  /** Takes Home's lower part as the list that it scrolls, with the rest of Home as its header. */
  HomeFeed?: ComponentType<{ title: string; header: React.ReactElement }>;
  /** A disc in the header of the drawer's screens. */
  HeaderButton?: ComponentType;
  /** A strip below the header of every screen, such as a player. It renders nothing while idle. */
  HeaderStrip?: ComponentType;
  SettingsSection?: ComponentType;
  /** Offered on active colleagues, never on oneself. */
  personActions?: Action<Person>[];
  textActions?: Action<{ text: string; authorId?: string }>[];
  /** Ways to pass a link into the app on to colleagues. */
  shareTargets?: Action<{ link: string }>[];
  /** Draws a link to one of the module's screens, as far as the viewer may see it. */
  LinkPreview?: ComponentType<{ path: string }>;
  /** Words a stored notification; `undefined` for a kind that is not this part's. */
  describeNotification?(notification: StoredNotification): { title: string; body?: string; href: string } | undefined;
}

/** A module's screens lie under `/<id>`. */
export interface AppModule extends AppPart, Entry {
  id: ModuleId;
  /** Whether the drawer lists it. It then needs the route `/<id>`. */
  inMenu: boolean;
  /** A hook: how many things wait for the person. */
  useBadge?(): number;
  hrefOfHit?(hit: SearchHit): string;
  options?: {
    schema: z.ZodObject;
    /** An option's name and hint, and for an enum, the names of its values. */
    describe(option: string): { title: string; hint?: string; values?: Record<string, string> };
  };
  /** Such as "3 requests waiting". */
  describeImpact?(figure: ImpactFigure): string;
  /** Words the code that the server gives while the operator still has something to set up. */
  describeMissingSetup?(code: string): string;
}
