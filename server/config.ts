import path from 'node:path';

import { z } from 'zod';

export const DEFAULT_DATABASE_URL = 'postgres://duskline:duskline@localhost:5432/duskline';

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).default(DEFAULT_DATABASE_URL),
  STATIC_DIRECTORY: z.string().default('var/static'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXIES: commaSeparatedSchema.default(['loopback']),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  API_RATE_LIMIT: z.coerce.number().int().positive().default(1200),
  ROUTE_RATE_LIMIT: z.coerce.number().int().positive().default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export interface ServerConfig {
  databaseUrl: string;
  /** Absolute path of the directory that imports write and the server reads. */
  staticDirectory: string;
  host: string;
  port: number;
  /** Base of the URLs in served styles; `null` takes it from each request. */
  publicUrl: string | null;
  /** Addresses or CIDR ranges whose `X-Forwarded-*` headers are trusted. */
  trustedProxies: string[];
  corsOrigins: string[];
  apiRequestsPerMinute: number;
  routeRequestsPerMinute: number;
  logLevel: z.infer<typeof environmentSchema>['LOG_LEVEL'];
}

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readConfig(environment: Partial<NodeJS.ProcessEnv> = process.env): ServerConfig {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    staticDirectory: path.resolve(variables.STATIC_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL ?? null,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    apiRequestsPerMinute: variables.API_RATE_LIMIT,
    routeRequestsPerMinute: variables.ROUTE_RATE_LIMIT,
    logLevel: variables.LOG_LEVEL,
  };
}
