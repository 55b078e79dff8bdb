import { Controller, Headers, Post, RawBody } from '@nestjs/common';
import { Public } from '../../access/rules';
import { ReturnsNothing } from '../../http/openapi';
import { WebhooksService } from './webhooks.service';

@Controller('webhooks')
export class WebhooksController {
  constructor(private readonly webhooks: WebhooksService) {}

  @Post('stripe')
  @Public()
  @ReturnsNothing()
  receive(@RawBody() body: Buffer | undefined, @Headers('stripe-signature') signature: string | undefined) {
    return this.webhooks.receive(body ?? Buffer.alloc(0), signature ?? '');
  }
}
