import { button, expect, field, shoot, test, text } from '../support/shots';

test('signing in', async ({ open, mailTo }) => {
  const page = await open('/');
  await expect(button(page, 'Send link')).toBeVisible();
  await shoot(page, 'sign-in');

  await field(page, 'E-mail').fill('new@example.com');
  await button(page, 'Send link').click();
  await expect(text(page, 'Check your e-mail')).toBeVisible();
  await shoot(page, 'sign-in-code');

  const mail = await mailTo('new@example.com');
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await shoot(page, 'sign-in-mail');
  await page.goto(mail.link);
  await shoot(page, 'sign-in-page');

  await page.getByRole('link', { name: 'Open Roomtone' }).click();
  await field(page, 'Your name').fill('Kit Moreau');
  await shoot(page, 'sign-in-name');
});
