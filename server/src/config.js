import { z } from 'zod';

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  GOOGLE_CLIENT_IDS: commaSeparatedSchema,
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const aiEnvironmentSchema = z
  .object({
    AI_BASE_URL: z
      .url({ protocol: /^https?$/ })
      .or(z.literal(''))
      .optional(),
    AI_MODEL: z.string().default('default'),
    AI_API_KEY: z.string().optional(),
  })
  .transform(({ AI_BASE_URL, AI_MODEL, AI_API_KEY }) => ({
    baseUrl: AI_BASE_URL,
    model: AI_MODEL,
    apiKey: AI_API_KEY,
  }));

/** Throws an error that names each invalid variable. */
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseConfig(environment) {
  return parseEnvironment(environmentSchema, environment);
}

/** Returns the options of `createAiClient`. */
export function parseAiConfig(environment) {
  return parseEnvironment(aiEnvironmentSchema, environment);
}

export function parseDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
