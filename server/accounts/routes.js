import { authRoutes } from './authRoutes.js';
import { meRoutes } from './meRoutes.js';

export function routes(api, ctx) {
  authRoutes(api, ctx);
  meRoutes(api, ctx);
}
