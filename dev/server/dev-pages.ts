/// <reference types="vite/client" />
import type { INestApplication } from '@nestjs/common';
import { Eta } from 'eta';
import { Router } from 'express';
import { AuthService } from '../../apps/server/src/auth/auth.service';
import { VIEWS_DIR } from '../../apps/server/src/paths';
import { Settings } from '../../apps/server/src/settings';
import type { FakeMailer } from '../../apps/server/test/fakes/fake-mailer';
import { TEST_LOGINS } from '../demo/logins';
import backstage from './backstage.eta?raw';

const eta = new Eta({ views: VIEWS_DIR });

/** The test logins and the inbox. */
export function devPages(app: INestApplication, mailer: FakeMailer): Router {
  const inbox = () => mailer.sent.map((email, id) => ({ id, ...email })).reverse();

  return Router()
    .get('/', (_request, response) => {
      response.send(eta.renderString(backstage, { logins: TEST_LOGINS, inbox: inbox().slice(0, 40) }));
    })
    .get('/login/:who', async (request, response) => {
      const login = Object.entries(TEST_LOGINS).find(([who]) => who === request.params.who)?.[1];
      if (!login) return void response.sendStatus(404);
      const { token } = await app.get(AuthService).issueLink(login.email);
      response.redirect(`${app.get(Settings).appUrl}sign-in?token=${token}&test-login`);
    })
    .get('/inbox.json', ({ query }, response) => {
      response.json(inbox().filter((email) => !query.to || email.to === query.to));
    })
    .get('/inbox/:id', (request, response) => {
      response.send(
        mailer.sent[Number(request.params.id)]?.html ?? 'That e-mail is gone: the server has restarted.',
      );
    });
}
