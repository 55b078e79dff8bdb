import { applyDecorators, Header, HttpCode } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { Eta } from 'eta';
import { VIEWS_DIR } from '../paths';

const eta = new Eta({ views: VIEWS_DIR, cache: true });

/** Fills a template from `views/`. `<%= %>` escapes what it prints. */
export const render = (view: string, data: object): string => eta.render(view, data);

const CONTENT_POLICY = {
  'default-src': "'self'",
  'img-src': "'self' data:",
  'base-uri': "'none'",
  'frame-ancestors': "'none'",
};

/**
 * Marks a route that returns `render(...)`. Scripts and styles come from `assets/` only, and no other site
 * may frame the page, unless `policy` says otherwise.
 */
export function WebPage(policy: Record<string, string> = {}) {
  const directives = Object.entries({ ...CONTENT_POLICY, ...policy }).map((directive) => directive.join(' '));
  return applyDecorators(
    HttpCode(200),
    ApiProduces('text/html'),
    Header('Cache-Control', 'no-store'),
    Header('Content-Security-Policy', directives.join('; ')),
  );
}
