import { OpenAPIHono } from '@hono/zod-openapi';
import { createValidationError, errorBodySchema } from '@hoopfed/core';
import type { z } from 'zod';

import type { ActiveSession } from '../accounts/sessions';

export interface AppEnvironment {
  Variables: {
    /** Set by `requireSession`. */
    session: ActiveSession;
    /** Set by `requireProfile`. */
    profileId: string;
  };
}

export type Router = OpenAPIHono<AppEnvironment>;

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function describeJson<Schema extends z.ZodType>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Typed without its content, because errors are thrown and no handler returns one. */
export const ERROR_RESPONSE: { description: string } = describeJson(errorBodySchema, 'Error');
export const EMPTY_RESPONSES = { 204: { description: 'Success' }, '4XX': ERROR_RESPONSE };

export function defineJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { ...describeJson(schema, 'Request body'), required: true };
}

export function defineJsonResponses<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema>; '4XX': typeof ERROR_RESPONSE } {
  return { 200: describeJson(schema, 'Success'), '4XX': ERROR_RESPONSE };
}

/** Creates a router that throws a `DomainError` when request validation fails. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}
