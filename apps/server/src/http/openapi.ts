import { applyDecorators, HttpCode, SerializeOptions, type INestApplication } from '@nestjs/common';
import { ApiResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { errorSchema } from '@roomtone/core';
import { z } from 'zod';

const Refuses = ApiResponse({ status: 'default', description: 'Why it failed', standardSchema: errorSchema });

/** States what a route answers: documents it, and drops any field that the schema does not name. */
export function Returns(schema: z.ZodType, status = 200) {
  return applyDecorators(
    HttpCode(status),
    // Nest serializes a list item by item.
    SerializeOptions({ schema: schema instanceof z.ZodArray ? schema.element : schema }),
    ApiResponse({ status, standardSchema: schema }),
    Refuses,
  );
}

export const ReturnsNothing = () => applyDecorators(HttpCode(204), ApiResponse({ status: 204 }), Refuses);

export function serveOpenApi(app: INestApplication): void {
  const about = new DocumentBuilder().setTitle('Roomtone').setVersion('1.0.0').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, about), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
