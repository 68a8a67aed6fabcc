import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { id } from '../../domain/schemas/fields';
import type { Services } from '../services';

export type Routes = FastifyPluginAsyncZod<Services>;

export const idParams = z.object({ id });
