import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@/core/result';

const createIntegerSchema = (minimum: number, maximum: number): z.ZodType<number, string> => {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.string().transform(Number).pipe(z.int(error).min(minimum, error).max(maximum, error));
};

const limitSchema = createIntegerSchema(1, 1_000_000);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) =>
      addresses.every(
        (address) => proxyAddressSchema.safeParse(address).success && !address.endsWith('/0'),
      ),
    'must be a comma-separated list of IP addresses or CIDR ranges narrower than /0',
  );

export const serverConfigSchema = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
    .default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  MAX_REQUESTS_PER_MINUTE: limitSchema.default(10),
  MAX_CONCURRENT_MODEL_CALLS: limitSchema.default(8),
  MAX_DAILY_MODEL_CALLS: limitSchema.default(1000),
});

const modelConfigSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  MODEL_API_KEY: z.string('is required'),
  MODEL_NAME: z.string('is required'),
  MAX_OUTPUT_TOKENS: limitSchema.default(4096),
  MODEL_TOKEN_LIMIT_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'], 'must be max_completion_tokens or max_tokens')
    .default('max_completion_tokens'),
});

export const productionConfigSchema = modelConfigSchema.extend(serverConfigSchema.shape);

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type ModelConfig = z.infer<typeof modelConfigSchema>;

/**
 * Parses `environment`, in which a blank variable counts as unset. The failure message names each
 * invalid variable and omits its value, which may be a secret.
 */
export const parseConfig = <Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Result<Config, string> => {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value !== '');
  const parsed = schema.safeParse(Object.fromEntries(variables));
  if (parsed.success) return createSuccess(parsed.data);

  const lines = parsed.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  return createFailure(['Invalid configuration (see .env.example):', ...lines].join('\n'));
};
