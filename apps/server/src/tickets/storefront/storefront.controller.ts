import { Body, Controller, createParamDecorator, Get, HttpStatus, Param, Post, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../access/rules';
import { WebPage } from '../../http/views';
import { payPathOf } from '../orders/order';
import { pagePathOf } from '../shows/show';
import { OrderPagesService, type Outcome } from './order-pages.service';
import { StorefrontService, type Visitor } from './storefront.service';

const STRIPE_JS = 'https://js.stripe.com https://*.js.stripe.com';
const CARD_FORM_POLICY = {
  'script-src': `'self' ${STRIPE_JS}`,
  'frame-src': `${STRIPE_JS} https://hooks.stripe.com`,
  'connect-src': "'self' https://api.stripe.com",
};

const formSchema = z.record(z.string(), z.string()).default({});
const PathPart = (name: string) => Param(name, { schema: z.string().max(100) });

const TheVisitor = createParamDecorator((_: unknown, context): Visitor => {
  const { ip = '', headers } = context.switchToHttp().getRequest<Request>();
  return { address: ip, lastToken: /(?:^|; )order=([\w-]+)/.exec(headers.cookie ?? '')?.[1] };
});

function answer(response: Response, outcome: Outcome): string {
  if ('page' in outcome) return outcome.page;
  response.status(HttpStatus.SEE_OTHER).location(outcome.goTo);
  return '';
}

/** The pages that buyers see. An order's token is all that opens it. */
@Controller()
export class StorefrontController {
  constructor(
    private readonly storefront: StorefrontService,
    private readonly orderPages: OrderPagesService,
  ) {}

  @Get('tickets/:slug')
  @Public()
  @WebPage()
  page(@PathPart('slug') slug: string, @TheVisitor() visitor: Visitor) {
    return this.storefront.page(slug, visitor);
  }

  @Post('tickets/:slug')
  @Public()
  @WebPage()
  async checkOut(
    @PathPart('slug') slug: string,
    @TheVisitor() visitor: Visitor,
    @Body({ schema: formSchema }) form: Record<string, string>,
    @Res({ passthrough: true }) response: Response,
  ) {
    const result = await this.storefront.checkOut(slug, visitor, form);
    if ('page' in result) return answer(response.status(HttpStatus.UNPROCESSABLE_ENTITY), result);
    response.cookie('order', result.token, {
      path: pagePathOf({ slug }),
      httpOnly: true,
      sameSite: 'lax',
      secure: response.req.secure,
    });
    return answer(response, { goTo: payPathOf(result) });
  }

  @Get('orders/:token/pay')
  @Public()
  @WebPage(CARD_FORM_POLICY)
  async pay(@PathPart('token') token: string, @Res({ passthrough: true }) response: Response) {
    return answer(response, await this.orderPages.pay(token));
  }

  @Get('orders/:token')
  @Public()
  @WebPage()
  async order(@PathPart('token') token: string, @Res({ passthrough: true }) response: Response) {
    return answer(response, await this.orderPages.status(token));
  }
}
