// What each screen must show, where no flow happens to read it.
import { formatPhone } from '@ilson/domain';
import { expect, test } from './support/index.js';
import { button, heading, shown, tab } from './support/locators.js';

test("a quote shows its professional's record, and leads to their whole profile", async ({
  server,
  open,
}) => {
  const { customer, pro, request: done } = await server.deal('completed');
  await customer.post(`/requests/${done.id}/review`, { stars: 4, text: '구석구석 잘해 주셨어요.' });
  const { request } = await server.deal('quoted', { customer, pro });

  const page = await open(customer, `/app/requests/${request.id}`);
  const quote = page.getByRole('article', { name: '반짝 클린' });
  for (const text of ['4.0', '후기 1개', '사업자등록 확인', '견적 드립니다.']) {
    await expect(quote).toContainText(text);
  }

  await quote.getByText('반짝 클린').click();
  await expect(heading(page, '전문가 프로필')).toBeVisible();
  const facts = [
    '샘플 소개입니다.',
    '입주·이사 청소',
    '서울',
    '7년',
    '1건',
    '사업자등록 확인',
    '구석구석',
  ];
  for (const text of facts) await expect(shown(page, text).first()).toBeVisible();
});

test('a professional sees answers and photos but no phone number, and cannot quote offline', async ({
  server,
  open,
}) => {
  const [customer, pro] = [await server.customer(), await server.pro()];
  const { id, description } = await customer.postRequest({ photoKeys: [await customer.upload()] });
  const page = await open(pro, `/app/requests/${id}`);

  for (const text of [description, '마포구', '면적'])
    await expect(shown(page, text).first()).toBeVisible();
  const photo = button(page, /사진/).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(page.locator('body')).not.toContainText(formatPhone(customer.phone));

  await expect(button(page, '견적 보내기')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, '견적 보내기')).toBeDisabled();
});

test("a job moves through both sides' tabs", async ({ server, open }) => {
  const { customer, pro, request } = await server.deal('hired');
  await pro.patch('/me', { lastMode: 'pro' });
  const [requests, jobs] = [await open(customer, '/app/requests'), await open(pro, '/app/jobs')];
  await tab(jobs, '진행 중 1').click();
  await expect(jobs.getByRole('article')).toContainText('이손님');
  await expect(shown(requests, '입주·이사 청소')).toBeVisible();

  await customer.post(`/requests/${request.id}/complete`);
  await expect(jobs.getByRole('article')).toBeHidden();
  await expect(shown(requests, '입주·이사 청소')).toBeHidden();
  await tab(requests, '완료 1').click();
  await expect(shown(requests, '입주·이사 청소')).toBeVisible();
});
