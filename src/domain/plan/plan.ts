import * as z from 'zod';

export const planSchema = z.object({
  tier: z.enum(['free', 'pro']),
  expiresAt: z.number().nullable(),
});

export type Plan = z.infer<typeof planSchema>;

export const FREE_PLAN: Plan = { tier: 'free', expiresAt: null };
export const FREE_LIMITS = { courses: 2, questions: 300, monthlySheets: 100 } as const;

export type LimitedResource = keyof typeof FREE_LIMITS;
export const LIMITED_RESOURCES = Object.keys(FREE_LIMITS) as LimitedResource[];

export function isProActive(plan: Plan, now: number): boolean {
  return plan.tier === 'pro' && (plan.expiresAt === null || plan.expiresAt > now);
}

/** Returns true when `plan` gives Pro for longer than `other` does. */
export function expiresAfterPlan(plan: Plan, other: Plan): boolean {
  const getEnd = ({ tier, expiresAt }: Plan) => (tier === 'pro' ? (expiresAt ?? Infinity) : 0);
  return getEnd(plan) > getEnd(other);
}

/** Thrown before anything is written, when a write would exceed a free-tier limit. */
export class PlanLimitError extends Error {
  constructor(
    readonly resource: LimitedResource,
    readonly usedCount: number,
    readonly requestedCount: number,
  ) {
    super(
      `Plan limit for ${resource} is ${FREE_LIMITS[resource]}: ` +
        `usedCount=${usedCount}, requestedCount=${requestedCount}`,
    );
  }
}
