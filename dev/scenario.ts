import { z } from 'zod';

/** The values of each enumerated parameter, default first. */
export const SCENARIO_OPTIONS = {
  plan: ['free', 'monthly', 'annual', 'lifetime', 'lapsed'],
  billing: ['ok', 'cancel', 'failure', 'unreachable', 'slow', 'notConfigured'],
  weather: ['ok', 'slow', 'failure', 'server', 'notConfigured'],
  network: ['online', 'offline'],
  permissions: ['granted', 'denied'],
  speech: ['onDevice', 'online', 'silent', 'unavailable'],
  storage: ['persistent', 'memory', 'full', 'unreadable'],
} as const;

const scenarioSchema = z.object({
  tripCount: z.coerce.number().int().min(0).max(100_000).default(0),
  plan: z.enum(SCENARIO_OPTIONS.plan).default('free'),
  billing: z.enum(SCENARIO_OPTIONS.billing).default('ok'),
  weather: z.enum(SCENARIO_OPTIONS.weather).default('ok'),
  weatherBaseUrl: z.url().optional(),
  network: z.enum(SCENARIO_OPTIONS.network).default('online'),
  permissions: z.enum(SCENARIO_OPTIONS.permissions).default('granted'),
  speech: z.enum(SCENARIO_OPTIONS.speech).default('onDevice'),
  storage: z.enum(SCENARIO_OPTIONS.storage).default('persistent'),
  position: z
    .string()
    .regex(/^(denied|timeout|-?[\d.]+, *-?[\d.]+)$/)
    .default('44.38,-91.75'),
  now: z
    .string()
    .refine(text => !Number.isNaN(Date.parse(text)), 'now must be an ISO instant')
    .optional(),
});

/** Configures the stand-ins. They read it on each call, so a test can change it while the app runs. */
export type Scenario = z.output<typeof scenarioSchema>;

export const DEFAULT_SCENARIO: Scenario = scenarioSchema.parse({});

export function parseScenario(queryString: string): Scenario {
  const parameters = [...new URLSearchParams(queryString)].filter(([, value]) => value !== '');
  const result = scenarioSchema.safeParse(Object.fromEntries(parameters));
  if (!result.success) throw new Error(`invalid query parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}
