import type { z } from 'zod';
import type { ImpactFigure } from '@contract/core/modules';
import type { SearchHit } from '@contract/core/search';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { ModuleId } from '@contract/module-ids';
import type { Caller } from './caller';
import type { Context } from './context';
import type { EventHandler } from './event-handler';
import type { Chore, Job } from './jobs/job';
import type { RouteHandler } from './route-handler';

export interface PersonState extends Caller {
  status: 'active' | 'deactivated';
}

export interface PersonChange {
  /** `null` for a new account. */
  before: PersonState | null;
  after: PersonState;
}

/**
 * All that a part of the server declares. Modules meet only through these points, so that switching
 * one off removes all of it. The `on…` hooks run inside the transaction that causes them.
 */
export interface Part {
  /** `null` for the core, which is always on. */
  id: ModuleId | null;
  routes: RouteHandler[];
  events?: EventHandler[];
  jobs?: Job[];
  chores?: Chore[];
  /** By the `kind` given to `attachMedia`: whether the caller may see any of these records. */
  mediaRules?: Record<string, (ctx: Context, caller: Caller, recordIds: string[]) => Promise<boolean>>;
  /** The media kinds that the module's admin screens show, which admins can read while it is off for them. */
  preparedByAdmins?: string[];
  /** People were created, deactivated or reactivated, or their name, groups, rights or modules changed. */
  onPeopleChanged?(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void>;
  /** Work to finish, and processes to end, before the database closes. */
  stop?(ctx: Context): Promise<void>;
}

/** The demo's company, for each module to fill. */
export interface SampleCompany {
  id: string;
  people: Record<'admin' | 'anna' | 'luca' | 'joana' | 'marc' | 'fatlinda' | 'reto' | 'priya', Caller>;
  groupIds: Record<'care' | 'logistics' | 'housekeeping', string>;
}

export interface ServerModule extends Part {
  id: ModuleId;
  /** A flat object of booleans and enums, each with a default. The admin's screen is drawn from it. */
  options?: z.ZodObject;
  /** What the caller may see that matches `q`. It is called only while the module is on for them. */
  search?(ctx: Context, caller: Caller, query: PageQuery & { q: string }): Promise<Page<Omit<SearchHit, 'module'>>>;
  /** Which of these records the caller may still see; notifications about the others are hidden. */
  visibleRecords?(ctx: Context, caller: Caller, recordIds: string[]): Promise<string[]>;
  /** The titles of records whose audience names this group. While there are any, it cannot be deleted. */
  groupUses?(ctx: Context, companyId: string, groupId: string): Promise<string[]>;
  /** What it would touch if these people lost the module, by a switch or by leaving. */
  impactOfLosing?(ctx: Context, companyId: string, userIds: string[]): Promise<ImpactFigure[]>;
  /** Something that the operator must still do, as a code for the admin's screen and a sentence for the log. */
  missingSetup?(ctx: Context): Promise<{ code: string; message: string } | null>;
  addSample?(ctx: Context, company: SampleCompany): Promise<void>;
}
