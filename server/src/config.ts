import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { jsonTextSchema } from './jsonText.js';

const reportMissing = {
  error: (issue: { input: unknown }): string | undefined =>
    issue.input === undefined ? 'is not set' : undefined,
};

const textSchema = z.string(reportMissing).min(1);
const baseUrlSchema = textSchema
  .pipe(z.url({ protocol: /^https?$/ }))
  .transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = textSchema.transform(Number).pipe(z.int().positive());

/** A path whose file is read and parsed at start. */
function createFileSchema<Value>(parse: (content: Buffer) => Value): z.ZodType<Value, string> {
  return textSchema.transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch (error) {
      context.addIssue({ code: 'custom', message: `cannot load ${path}: ${String(error)}` });
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = jsonTextSchema.pipe(
  z.object({
    client_email: z.string(),
    token_uri: z.url(),
    private_key: z.string().transform((pem) => createPrivateKey(pem)),
  }),
);

export const graderConfigSchema = z.object({
  GRADER_BASE_URL: baseUrlSchema,
  GRADER_API_KEY: textSchema,
  GRADER_MODEL: textSchema,
  GRADER_TIMEOUT_MS: positiveIntegerSchema.default(20_000),
});

export const serverConfigSchema = graderConfigSchema.extend({
  HOST: textSchema.default('0.0.0.0'),
  PORT: positiveIntegerSchema.default(3000),
  PUBLIC_URL: baseUrlSchema,
  TRUSTED_PROXIES: textSchema.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(120),
  DATABASE_URL: textSchema,
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HASH_SECRET: textSchema.min(32),

  RECOGNIZER_BASE_URL: baseUrlSchema,
  RECOGNIZER_API_KEY: textSchema,
  RECOGNIZER_MODEL: textSchema,
  RECOGNIZER_TIMEOUT_MS: positiveIntegerSchema.default(30_000),

  SYNTHESIZER_BASE_URL: baseUrlSchema,
  SYNTHESIZER_API_KEY: textSchema,
  SYNTHESIZER_MODEL: textSchema,
  SYNTHESIZER_VOICE: textSchema,
  SYNTHESIZER_TIMEOUT_MS: positiveIntegerSchema.default(10_000),

  APP_STORE_APP_ID: positiveIntegerSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_PRIVATE_KEY_FILE: createFileSchema(createPrivateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema((content) => new X509Certificate(content).raw),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema((content) =>
    serviceAccountSchema.parse(content.toString()),
  ),
});

export type GraderConfig = z.infer<typeof graderConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Throws one error that names every variable that is missing or invalid. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
