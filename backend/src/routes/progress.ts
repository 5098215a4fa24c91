import {
  addDays,
  ageOn,
  dayTotal,
  levelHistory,
  monthOf,
  periodStart,
  planSession,
  practiceDays,
  progressApi,
} from '@unaga/core';
import { guardianOfChild } from '../auth/access';
import { findChild, todayOf } from '../db/children';
import { readStepsSince } from '../db/levelSteps';
import { readReports } from '../db/reports';
import { readPlanInPlay, readSessionsBetween } from '../db/sessions';
import { readSkills } from '../db/skillLevels';
import { found } from '../http/errors';
import { route, type Context } from '../http/route';

const REPORTS_PER_PAGE = 4;

async function childToday({ pool, now }: Context, childId: string) {
  const child = found(await findChild(pool, childId));
  return { ...child, today: todayOf(child, now()) };
}

export const progressRoutes = [
  route(
    progressApi.levels,
    guardianOfChild,
    async ({ input, caller }, context) => {
      const { id, birthDate, today } = await childToday(
        context,
        caller.childId,
      );
      const start = periodStart(input.period, birthDate, today);
      const steps = await readStepsSince(context.pool, id, start);
      return {
        history: steps.length > 0 ? levelHistory(steps, start, today) : null,
      };
    },
  ),

  route(
    progressApi.calendar,
    guardianOfChild,
    async ({ input, caller }, context) => {
      const { id, today } = await childToday(context, caller.childId);
      const { first, last } = monthOf(input.month ?? today);
      const sessions = await readSessionsBetween(context.pool, id, first, last);
      return { days: practiceDays(sessions, first, last) };
    },
  ),

  route(progressApi.plan, guardianOfChild, async ({ caller }, context) => {
    const { pool } = context;
    const { id, birthDate, today } = await childToday(context, caller.childId);
    // Each exercise changes what the planner would pick, so a begun session's plan comes from its device.
    const inPlay = await readPlanInPlay(pool, id, today);
    if (inPlay) {
      return inPlay;
    }
    const skills = await readSkills(pool, id);
    const sessions = await readSessionsBetween(pool, id, today, today);
    if (!skills || dayTotal(sessions, today).completed) {
      return { plan: [] };
    }
    return {
      plan: planSession(skills, ageOn(birthDate, today), today).map(
        ({ skillKey, reason }) => ({ skillKey, reason, played: false }),
      ),
    };
  }),

  route(
    progressApi.reports,
    guardianOfChild,
    async ({ input, caller: { childId } }, { pool }) => {
      const read = await readReports(
        pool,
        childId,
        REPORTS_PER_PAGE + 1,
        input.before,
      );
      const reports = read.slice(0, REPORTS_PER_PAGE);
      const oldest = reports.at(-1)?.weekStart;
      if (!oldest) {
        return { reports: [], next: null };
      }
      const sessions = await readSessionsBetween(
        pool,
        childId,
        oldest,
        addDays(reports[0].weekStart, 6),
      );
      return {
        reports: reports.map(report => ({
          ...report,
          days: practiceDays(
            sessions,
            report.weekStart,
            addDays(report.weekStart, 6),
          ),
        })),
        next: read.length > reports.length ? oldest : null,
      };
    },
  ),
];
