import { readFileSync } from 'node:fs';

import { parseConfig, productionConfigSchema } from '../../server/src/config';

const REQUIRED_VARIABLES = {
  MODEL_BASE_URL: 'http://localhost:8080/v1',
  MODEL_API_KEY: 'secret-key',
  MODEL_NAME: 'test-model',
};

const parseEnvironment = (overrides = {}) =>
  parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });

describe('parseConfig', () => {
  it('defaults every optional variable', () => {
    expect(parseEnvironment().value).toEqual({
      ...REQUIRED_VARIABLES,
      HOST: '127.0.0.1',
      PORT: 8787,
      MAX_REQUESTS_PER_MINUTE: 10,
      MAX_CONCURRENT_MODEL_CALLS: 8,
      MAX_DAILY_MODEL_CALLS: 1000,
      MAX_OUTPUT_TOKENS: 4096,
      MODEL_TOKEN_LIMIT_FIELD: 'max_completion_tokens',
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(parseEnvironment({ [name]: undefined }).error).toContain(name);
  });

  it('treats a blank variable as missing', () => {
    expect(parseEnvironment({ MODEL_NAME: ' ' }).error).toContain('MODEL_NAME is required');
  });

  it.each([
    ['MODEL_BASE_URL', 'localhost:8080'],
    ['HOST', 'two words'],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['MAX_REQUESTS_PER_MINUTE', '0'],
    ['MAX_CONCURRENT_MODEL_CALLS', '1.5'],
    ['MAX_DAILY_MODEL_CALLS', '-1'],
    ['MAX_OUTPUT_TOKENS', 'Infinity'],
    ['MODEL_TOKEN_LIMIT_FIELD', 'tokens'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ])('names %s when it is %j', (name, value) => {
    expect(parseEnvironment({ [name]: value }).error).toContain(`${name} must be`);
  });

  it.each(['0.0.0.0', '::', 'localhost'])('accepts the HOST %s', (host) => {
    expect(parseEnvironment({ HOST: host }).isOk).toBe(true);
  });

  it('omits the invalid value from the message', () => {
    expect(parseEnvironment({ MODEL_BASE_URL: 'secret-key' }).error).not.toContain('secret-key');
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const config = parseEnvironment({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).value;
    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });
});

describe('.env.example', () => {
  it.each(Object.keys(productionConfigSchema.shape))('lists %s', (name) => {
    expect(readFileSync('.env.example', 'utf8')).toContain(`${name}=`);
  });
});
